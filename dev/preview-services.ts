import type { AlertPermission, AudioService, Services } from '@/services';

import { createAlertFake } from './alert-fake';

const PERMISSIONS: AlertPermission[] = ['granted', 'requestable', 'denied'];

/** Returns the `notifications` query parameter of url, which defaults to granted. */
function parsePermission(url: string): AlertPermission {
  const parameter = new URL(url).searchParams.get('notifications') ?? 'granted';
  const permission = PERMISSIONS.find((candidate) => candidate === parameter);
  if (permission) return permission;
  throw new Error(
    `notifications must be one of ${PERMISSIONS.join(', ')}, received "${parameter}"`,
  );
}

/** A browser rejects playback until the page has been clicked, for example after a reload. */
function withAutoplayGuard(audio: AudioService): AudioService {
  return {
    ...audio,
    async playCue(type, speech) {
      if (navigator.userActivation.hasBeenActive) await audio.playCue(type, speech);
    },
  };
}

/** Adapts the device services to a browser, which cannot schedule local notifications. */
export function createPreviewServices(deviceServices: Services): Services {
  return {
    ...deviceServices,
    alertScheduler: createAlertFake({ permission: parsePermission(window.location.href) }),
    audio: withAutoplayGuard(deviceServices.audio),
  };
}

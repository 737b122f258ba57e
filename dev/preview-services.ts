import type { AlertPermission, AudioService, Services } from '@/services';

import { createAlertFake } from './alert-fake';
import { parseQueryOption } from './query-option';

const PERMISSIONS: AlertPermission[] = ['granted', 'requestable', 'denied'];

/** A browser rejects playback until the page has been clicked, for example after a reload. */
function withAutoplayGuard(audio: AudioService): AudioService {
  return {
    ...audio,
    async playCue(type, speech) {
      if (navigator.userActivation.hasBeenActive) await audio.playCue(type, speech);
    },
  };
}

/** Replaces what a browser lacks: local notifications and native accessibility events. */
export function createPreviewServices(deviceServices: Services): Services {
  const permission = parseQueryOption(window.location.href, 'notifications', PERMISSIONS);
  return {
    ...deviceServices,
    alertScheduler: createAlertFake({ permission }),
    audio: withAutoplayGuard(deviceServices.audio),
    screenReader: { focusView: () => {} },
  };
}

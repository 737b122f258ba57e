import { Platform } from 'react-native';

import type { IconName, Tone } from '@/components/ui';

/** For use inside a sentence. */
export const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';

export type StoreMessage = { title: string; message: string; tone: Tone; icon?: IconName };

export const STORE_MESSAGES = {
  timedOut: {
    title: 'The store is taking too long',
    message: 'Check your connection and try again.',
    tone: 'warning',
    icon: 'time',
  },
  purchaseTimedOut: {
    title: 'No answer from the store yet',
    message: 'If your payment goes through, Pro unlocks by itself.',
    tone: 'warning',
    icon: 'time',
  },
  unavailable: {
    title: 'Can’t reach the store',
    message: `Check that you’re online and signed in to ${STORE_NAME}.`,
    tone: 'warning',
    icon: 'cloud-offline',
  },
  pending: {
    title: 'Waiting for approval',
    message: 'Pro unlocks once the payment is approved. You can close this and carry on.',
    tone: 'info',
    icon: 'hourglass',
  },
  refused: {
    title: 'The store refused the purchase',
    message: `Nothing has changed. Check your payment settings in ${STORE_NAME}.`,
    tone: 'danger',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active subscription. Did you use another one?',
    tone: 'info',
  },
  unlocked: {
    title: 'Evenbench Pro is active',
    message: 'You have unlimited teams and players.',
    tone: 'success',
  },
} satisfies Record<string, StoreMessage>;

/** A store's answer does not move the screen reader's focus, so it is announced. */
export function formatAnnouncement({ title, message }: StoreMessage): string {
  return `${title}. ${message}`;
}

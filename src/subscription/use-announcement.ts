import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { StoreMessage } from './store-messages';

/** Reads storeMessage to screen-reader users, since a store's answer does not move their focus. */
export function useAnnouncement(storeMessage: StoreMessage | undefined): void {
  useEffect(() => {
    if (!storeMessage) return;
    AccessibilityInfo.announceForAccessibility(`${storeMessage.title}. ${storeMessage.message}`);
  }, [storeMessage]);
}

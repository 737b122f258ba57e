import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Reads text to screen-reader users when it appears or changes. aria-live is no substitute: iOS
 * ignores it, and so does Android on a Text.
 */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

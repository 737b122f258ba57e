import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '@/services';

export function createScreenReaderService(): ScreenReaderService {
  return {
    focusView(view) {
      AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    },
  };
}

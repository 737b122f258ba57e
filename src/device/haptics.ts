import * as Haptics from 'expo-haptics';

import type { HapticsService, HapticType } from '@/services';

const PLAY_BY_TYPE: Record<HapticType, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createHapticsService(): HapticsService {
  return {
    playFeedback(type) {
      // The action that the feedback accompanies has already succeeded.
      PLAY_BY_TYPE[type]().catch(() => {});
    },
  };
}

import { Platform, Vibration } from 'react-native';

import type { CueType, VibrationService } from '@/services';

/** Alternating pauses and pulses, in milliseconds. */
export const ANDROID_PATTERNS: Record<CueType, number[]> = {
  warning: [0, 500, 150, 500, 150, 500],
  due: [0, 300, 150, 300],
  periodEnd: [0, 1500],
  breakEnd: [0, 700, 300, 700],
};

/** iOS has one fixed pulse of about 400 ms. The entries are the delays between pulse starts. */
const IOS_PATTERNS: Record<CueType, number[]> = {
  warning: [0, 650, 650],
  due: [0, 550],
  periodEnd: [0, 450, 450, 450],
  breakEnd: [0, 1000],
};

export function createVibrationService(): VibrationService {
  const patterns = Platform.OS === 'ios' ? IOS_PATTERNS : ANDROID_PATTERNS;
  return {
    playPattern(type) {
      // On iOS, vibrate is ignored until the previous pattern has ended or been cancelled.
      Vibration.cancel();
      Vibration.vibrate(patterns[type]);
    },
  };
}

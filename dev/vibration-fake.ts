import type { CueType, VibrationService } from '@/services';

type VibrationFake = VibrationService & { playedPatterns: CueType[] };

export function createVibrationFake(): VibrationFake {
  const playedPatterns: CueType[] = [];
  return {
    playedPatterns,
    playPattern(type) {
      playedPatterns.push(type);
    },
  };
}

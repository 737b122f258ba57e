import type { CueType } from './audio-service';

/** Full-strength vibration. HapticsService is too faint to notice outdoors. */
export type VibrationService = {
  playPattern(type: CueType): void;
};

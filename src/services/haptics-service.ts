export type HapticType = 'selection' | 'impact' | 'success';

export type HapticsService = {
  playFeedback(type: HapticType): void;
};

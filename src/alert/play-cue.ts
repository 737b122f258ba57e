import { usePreferences } from '@/preferences';
import type { Services } from '@/services';

import { WARNING_TITLE } from './alert-text';
import type { Cue } from './cues';
import { ignoreRejection } from './ignore-rejection';

export const SAMPLE_WARNING: Cue = {
  type: 'warning',
  title: WARNING_TITLE,
  pairsText: 'Kai on for Ava.',
};

export function formatCue({ title, pairsText }: Cue): string {
  return pairsText === undefined ? title : `${title}. ${pairsText}`;
}

/** Plays the vibration, the sound and the speech of cue, as far as the settings allow. */
export function playCue({ audio, vibration }: Services, cue: Cue): void {
  const { sound, speakNames, haptics } = usePreferences.getState();
  if (haptics) vibration.playPattern(cue.type);
  if (sound) void ignoreRejection(audio.playCue(cue.type, speakNames ? formatCue(cue) : cue.title));
}

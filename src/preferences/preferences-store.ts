import { z } from 'zod';

import { createPersistedStore } from '@/storage';

const preferencesSchema = z.object({
  sound: z.boolean(),
  speakNames: z.boolean(),
  haptics: z.boolean(),
  keepAwake: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
  showDemoTeam: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = createPersistedStore(
  { key: 'settings', label: 'your settings', schema: preferencesSchema },
  {
    sound: true,
    speakNames: true,
    haptics: true,
    keepAwake: true,
    appearance: 'system',
    showDemoTeam: true,
  },
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

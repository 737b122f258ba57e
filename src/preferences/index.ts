export { updatePreferences, usePreferences, type Preferences } from './preferences-store';
export { useHapticFeedback } from './use-haptic-feedback';

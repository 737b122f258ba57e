export { BREAK_END_TITLE, formatPairs, formatPlayerName, WARNING_TITLE } from './alert-text';
export { type Cue, findCue } from './cues';
export { assignHintToGame, dismissHint, useAlertHintStore } from './hint-store';
export { ignoreRejection } from './ignore-rejection';
export {
  refreshPermission,
  requestPermission,
  useAlertPermission,
  usePermissionStore,
} from './permission-store';
export { formatCue, playCue, SAMPLE_WARNING } from './play-cue';
export { getScheduledAlerts, type ScheduledAlert } from './scheduled-alerts';

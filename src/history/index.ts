export { DeleteGameSheet } from './components/DeleteGameSheet';
export { HistoryTab } from './components/HistoryTab';
export { SavedGameScreen } from './components/SavedGameScreen';
export { SeasonTab } from './components/SeasonTab';
export { deleteSavedGame, deleteTeamHistory, saveGame } from './history-store';
export type { Season } from './season';
export { getStartingReason, proposeStartingOrder } from './starting-order';
export { useSeason } from './use-season';

export { GameSetupScreen } from './components/GameSetupScreen';
export { LineupScreen } from './components/LineupScreen';
export { PlanScreen } from './components/PlanScreen';
export { useDraftStore } from './draft-store';

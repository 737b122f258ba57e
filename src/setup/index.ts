export { GameSetupScreen } from './components/game-setup/GameSetupScreen';
export { LineupScreen } from './components/lineup/LineupScreen';
export { PlanScreen } from './components/plan/PlanScreen';
export { useDraftStore } from './draft-store';

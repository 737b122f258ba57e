export { useGameAlerts } from './alerts';
export { BenchDisplayScreen } from './components/BenchDisplayScreen';
export { GamePlanScreen } from './components/GamePlanScreen';
export { GameScreen } from './components/GameScreen';
export { LiveGameCard } from './components/LiveGameCard';
export { SummaryScreen } from './components/SummaryScreen';
export { getGameRouteName } from './game-route';
export { clearActiveGame, setActiveGame, useGameStore } from './game-store';
export { useGameLifecycle } from './use-game-lifecycle';

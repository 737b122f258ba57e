export { AppEffects } from './components/AppEffects';
export { AppTheme } from './components/AppTheme';
export { StartupGate } from './components/StartupGate';
export { StorageBanner } from './components/StorageBanner';
export { getActiveGameStackState, navigationRef } from './active-game-route';

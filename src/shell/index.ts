export { getActiveGameStackState, navigationRef } from './active-game-route';
export { AppEffects } from './components/AppEffects';
export { AppTheme } from './components/AppTheme';
export { KeeperTextProvider } from './components/KeeperTextProvider';
export { ScreenErrorBoundary } from './components/ScreenErrorBoundary';
export { StartupGate } from './components/StartupGate';
export { StorageBanner } from './components/StorageBanner';

export { NotificationHint } from './components/NotificationHint';
export { useGameAlerts } from './use-game-alerts';

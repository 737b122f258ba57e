export { TeamScreen } from './components/TeamScreen';
export { TeamsScreen } from './components/TeamsScreen';

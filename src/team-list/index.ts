export { TeamsScreen } from './components/TeamsScreen';

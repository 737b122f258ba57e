export { NewTeamScreen } from './components/details/NewTeamScreen';
export { PasteRosterScreen } from './components/paste/PasteRosterScreen';
export { DemoSquadSizeRow } from './components/squad/DemoSquadSizeRow';
export { TeamEditor } from './components/TeamEditor';
export { DEMO_TEAM_ID } from './demo-team';
export { getSport, type GameFormat } from './sports';
export { formatTeamSubtitle, getActivePlayers, type Team } from './team';
export {
  checkNewGame,
  checkNewTeam,
  checkTeamAccess,
  deleteTeam,
  saveTeamConfig,
} from './team-actions';
export { getTeamConfig } from './team-config';
export { findTeam, useLimitContext, useTeam, useTeamStore } from './team-store';

import { launchApp, pressButton } from './app-driver';
import { createStoredTeams, createTeam } from './team-builders';

export function launchWithTeams(teams, storedData = {}) {
  return launchApp({ storedData: { ...createStoredTeams(teams), ...storedData } });
}

/** Launches the app and opens the editor of Harbour Hawks, built from teamOptions. */
export async function launchToTeam(teamOptions = {}, storedData = {}) {
  await launchWithTeams([createTeam(teamOptions)], storedData);
  await pressButton('Open Harbour Hawks');
}

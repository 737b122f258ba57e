import { launchApp, pressButton } from '@tests/support/app-driver';
import { createStoredTeams, createTeam } from '@tests/support/team-builders';

/** Launches the app and opens the editor of Harbour Hawks, built from teamOptions. */
export async function openTeamEditor(teamOptions = {}, storedData = {}) {
  await launchApp({
    storedData: { ...createStoredTeams([createTeam(teamOptions)]), ...storedData },
  });
  await pressButton('Open Harbour Hawks');
}

import { enterText, pressButton } from './app-driver';
import { chooseMenuItem, launchWithGame } from './game-driver';

/** Launches the app on game and opens its plan. Returns the services. */
export async function launchToGamePlan(game) {
  const services = await launchWithGame(game);
  await chooseMenuItem('View plan');
  return services;
}

export async function openRotationEditor(rotationNumber) {
  await pressButton(new RegExp(`^Rotation ${rotationNumber} at`));
}

/** Types minutes into the time field of the open editor. */
export async function enterRotationMinutes(minutes) {
  await pressButton(/^Time( left)?, \d/);
  await enterText(/^Time( left)?, minutes/, minutes);
}

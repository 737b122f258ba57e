import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/app-driver';
import { dragPlayer, getLineupNames, launchToLineup } from '@tests/support/setup-driver';

describe('acceptance check 4: dragging a bench player onto a full Field', () => {
  beforeEach(async () => {
    await launchToLineup();
    await pressButton('Build plan');
    await pressButton('Back');
    await dragPlayer('kai', -190);
  });

  test('the player joins Field where they were dropped', () => {
    expect(getLineupNames('Field')).toEqual(['Ava', 'Noah', 'Kai', 'Mia', 'Leo']);
  });

  test('the last field player moves to Bench', () => {
    expect(getLineupNames('Bench')).toEqual(['Zoe', 'Isla', 'Finn']);
  });

  test('the plan is rebuilt', async () => {
    await pressButton('Build plan');

    const name = 'Rotation 1 at 5:00: Zoe on for Ava, Isla on for Noah, Finn on for Kai';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

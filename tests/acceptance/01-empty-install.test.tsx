import { screen } from '@testing-library/react-native';

import { launchApp } from '@tests/support/app-driver';

describe('acceptance check 1: empty install', () => {
  test('opens on the empty Teams list with "Create your first team" and "Try the demo"', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Create your first team' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try the demo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Open / })).toBeNull();
  });
});

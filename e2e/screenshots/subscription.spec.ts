import { DEFAULT_GAME_CONFIG } from '@/game-state';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import { createSecondTeam, createStoredTeams, createTeam } from '@tests/support/team-builders';

import { test } from '../support/fixtures';

const FULL_FREE_TEAM = createStoredTeams([createTeam({ playerCount: 6 })]);
const SUBSCRIBE_LABEL = 'Subscribe for $14.99 a year';

async function openPlayerLimitPaywall(app, mode = 'succeed') {
  await app.launch({ storedData: FULL_FREE_TEAM, path: `/?billing=${mode}` });
  await app.pressButton('Open Harbour Hawks');
  await app.pressButton('Add player');
}

test('player limit and success @layout', async ({ app }) => {
  await openPlayerLimitPaywall(app);
  await app.captureScreen('paywall-player-limit', SUBSCRIBE_LABEL);
  await app.pressButton(SUBSCRIBE_LABEL);
  await app.captureScreen('paywall-success', 'Welcome to Pro');
});

test('the other triggers @layout', async ({ app }) => {
  await app.launch({ storedData: createStoredTeams([createTeam(), createSecondTeam()]) });
  await app.pressButton('Add team');
  await app.captureScreen('paywall-team-limit', SUBSCRIBE_LABEL);
  await app.pressButton('Close');

  await app.pressButton('Unlock Tuesday Social');
  await app.captureScreen('paywall-read-only-team', SUBSCRIBE_LABEL);
  await app.pressButton('Close');

  await app.pressButton('Settings');
  await app.pressButton('Get Pro');
  await app.pressControl('radio', 'Monthly, $2.99 a month');
  await app.captureScreen('paywall-settings', 'Subscribe for $2.99 a month');
});

test('game size limit @layout', async ({ app }) => {
  await app.launch({
    storedData: createStoredTeams([createTeam({ config: DEFAULT_GAME_CONFIG })]),
  });
  await app.pressButton('Play Harbour Hawks');
  await app.pressButton('Build plan');
  await app.captureScreen('paywall-game-size-limit', SUBSCRIBE_LABEL);
});

test('slow store', async ({ app }) => {
  await openPlayerLimitPaywall(app, 'delay');
  await app.captureScreen('paywall-loading', 'Getting prices…');
  await app.advanceTime(10);
  await app.captureScreen('paywall-timed-out', 'The store is taking too long');
  await app.advanceTime(5);
  await app.pressButton(SUBSCRIBE_LABEL);
  await app.captureScreen('paywall-purchasing', 'Waiting for the store…');
  await app.advanceTime(10);
  await app.captureScreen('paywall-purchase-timed-out', 'No answer from the store yet');
});

test('awaiting approval @layout', async ({ app }) => {
  await openPlayerLimitPaywall(app, 'pending');
  await app.pressButton(SUBSCRIBE_LABEL);
  await app.captureScreen('paywall-awaiting-approval', 'Waiting for approval');
});

test('store unavailable', async ({ app }) => {
  await openPlayerLimitPaywall(app, 'unreachable');
  await app.captureScreen('paywall-store-unavailable', 'Can’t reach the store');
});

test('nothing to restore, and a refusal', async ({ app }) => {
  await openPlayerLimitPaywall(app, 'fail');
  await app.pressButton('Restore purchases');
  await app.captureScreen('paywall-nothing-to-restore', 'Nothing to restore');
  await app.pressButton(SUBSCRIBE_LABEL);
  await app.captureScreen('paywall-refused', 'The store refused the purchase');
});

test('Settings on the free plan', async ({ app }) => {
  await app.launch({ path: '/?billing=delay' });
  await app.pressButton('Settings');
  await app.captureScreen('settings-free', 'Free plan');
  await app.pressButton('Restore purchases');
  await app.captureScreen('settings-restoring', 'Restoring…');
});

test('Settings with Pro, Terms and Privacy @layout', async ({ app }) => {
  await app.launch({ storedData: { entitlement: PRO_ENTITLEMENT } });
  await app.pressButton('Settings');
  await app.captureScreen('settings-pro', 'Annual plan');
  await app.pressButton('Terms');
  await app.captureScreen('settings-terms', 'Terms of use');
  await app.pressButton('Back');
  await app.pressButton('Privacy');
  await app.captureScreen('settings-privacy', 'Privacy policy');
});

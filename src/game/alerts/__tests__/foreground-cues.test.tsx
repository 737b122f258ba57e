import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { updatePreferences } from '@/preferences';
import { openSettingsFromGame } from '@tests/support/alert-driver';
import { advanceTime, pressButton, setAppState, suspendApp } from '@tests/support/app-driver';
import { createReadyGame, createRunningGame, FIRST_PAIRS_TEXT } from '@tests/support/game-builders';
import { getClock, getToast, launchGame } from '@tests/support/game-driver';

function launchBeforeWarning() {
  return launchGame(createRunningGame, { elapsedSec: 269 });
}

function getCueTypes({ audio }) {
  return audio.playedCues.map(({ type }) => type);
}

describe('timing', () => {
  test('the warning and the due cue each play once', async () => {
    const services = await launchBeforeWarning();

    await advanceTime(60);

    expect(getCueTypes(services)).toEqual(['warning', 'due']);
  });

  test('the period end and the break end have their own cues', async () => {
    const options = { elapsedSec: 1199, followsPlan: true, breakSec: 20 };
    const { audio } = await launchGame(createRunningGame, options);

    await advanceTime(30);

    expect(audio.playedCues).toEqual([
      { type: 'periodEnd', speech: 'Half time' },
      { type: 'breakEnd', speech: 'Break over' },
    ]);
  });

  test('+10 s over the threshold warns', async () => {
    const services = await launchBeforeWarning();

    await pressButton('Forward 10 seconds');

    expect(getCueTypes(services)).toEqual(['warning']);
  });

  test('−10 s re-arms the warning', async () => {
    const services = await launchBeforeWarning();
    await advanceTime(2);

    await pressButton('Rewind 10 seconds');
    await advanceTime(10);

    expect(getCueTypes(services)).toEqual(['warning', 'warning']);
  });

  test('a rehearsal at ×10 plays the real cues', async () => {
    const services = await launchGame(createReadyGame);

    await pressButton('Rehearse ×10');
    await advanceTime(30);

    expect(getCueTypes(services)).toEqual(['warning', 'due']);
  });

  test('a cue writes nothing to storage', async () => {
    await launchBeforeWarning();
    AsyncStorage.setItem.mockClear();

    await advanceTime(40);

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

describe('app state', () => {
  test('returning from the background replays nothing', async () => {
    const services = await launchBeforeWarning();

    await suspendApp(5);
    await advanceTime(5);

    expect(getCueTypes(services)).toEqual([]);
  });

  test('cues resume after returning from the background', async () => {
    const services = await launchBeforeWarning();

    await suspendApp(30);
    await advanceTime(1);

    expect(getCueTypes(services)).toEqual(['due']);
  });

  test('a launch inside the lead time replays nothing', async () => {
    const services = await launchGame(createRunningGame, { elapsedSec: 275 });

    await advanceTime(5);

    expect(getCueTypes(services)).toEqual([]);
  });

  test('a timer that still runs in the background does not speak over the notification', async () => {
    const services = await launchBeforeWarning();

    await setAppState('background');
    await advanceTime(5);

    expect(getCueTypes(services)).toEqual([]);
  });

  test('the inactive state, in which no notification is presented, gets the cue', async () => {
    const services = await launchBeforeWarning();

    await setAppState('inactive');
    await advanceTime(1);

    expect(getCueTypes(services)).toEqual(['warning']);
  });

  test('entering the background stops a cue in progress', async () => {
    const { audio } = await launchBeforeWarning();
    const stopCues = jest.spyOn(audio, 'stopCues');

    await setAppState('background');

    expect(stopCues).toHaveBeenCalledTimes(1);
  });
});

describe('outputs', () => {
  test('the vibration and the highlight occur when audio fails', async () => {
    const { audio, vibration } = await launchBeforeWarning();
    jest.spyOn(audio, 'playCue').mockRejectedValue(new Error('Speech failed'));

    await advanceTime(1);

    expect(vibration.playedPatterns).toEqual(['warning']);
    expect(screen.getByTestId('rotation-card-warning')).toBeOnTheScreen();
  });

  test('only the vibration and the highlight occur when sound is off', async () => {
    const { audio, vibration } = await launchBeforeWarning();
    updatePreferences({ sound: false });

    await advanceTime(1);

    expect(audio.playedCues).toEqual([]);
    expect(vibration.playedPatterns).toEqual(['warning']);
    expect(screen.getByTestId('rotation-card-warning')).toBeOnTheScreen();
  });

  test('screen readers get the names even when sound is off', async () => {
    await launchBeforeWarning();
    updatePreferences({ sound: false });

    await advanceTime(1);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [`Prepare subs. ${FIRST_PAIRS_TEXT}`],
    ]);
  });
});

describe('on another screen', () => {
  test('the warning plays and a toast shows the names', async () => {
    const services = await launchBeforeWarning();
    await openSettingsFromGame();

    await advanceTime(1);

    expect(getCueTypes(services)).toEqual(['warning']);
    expect(getToast()).toHaveTextContent(FIRST_PAIRS_TEXT, { exact: false });
  });

  test('the toast opens the game', async () => {
    await launchBeforeWarning();
    await openSettingsFromGame();
    await advanceTime(1);

    await pressButton('Open game');

    expect(getClock()).toBeOnTheScreen();
  });
});

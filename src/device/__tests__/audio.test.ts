import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createAudioService } from '../audio';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
}));
jest.mock('expo-speech');
jest.mock('../../../assets/sounds/prepare_subs.wav', () => 'prepare_subs.wav');
jest.mock('../../../assets/sounds/subs_due.wav', () => 'subs_due.wav');
jest.mock('../../../assets/sounds/period_end.wav', () => 'period_end.wav');
jest.mock('../../../assets/sounds/break_end.wav', () => 'break_end.wav');

function getFirstPlayer() {
  return createAudioPlayer.mock.results[0].value;
}

function getSpokenTexts() {
  return Speech.speak.mock.calls.map(([text]) => text);
}

test.each([
  ['warning', 'prepare_subs.wav'],
  ['due', 'subs_due.wav'],
  ['periodEnd', 'period_end.wav'],
  ['breakEnd', 'break_end.wav'],
])('the %s cue plays %s from its start and keeps the session active', async (type, asset) => {
  await createAudioService().playCue(type, 'Text');

  expect(createAudioPlayer.mock.calls).toEqual([[asset, { keepAudioSessionActive: true }]]);
  expect(getFirstPlayer().seekTo).toHaveBeenCalledWith(0, 0, 0);
  expect(getFirstPlayer().play).toHaveBeenCalledTimes(1);
});

test('plays in silent mode and mixes with music', async () => {
  await createAudioService().playCue('warning', 'Prepare subs');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('sets the audio mode once for all cues', async () => {
  const audio = createAudioService();
  await audio.prepareCues();

  await audio.playCue('warning', 'Prepare subs');

  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('sets the audio mode again after a failure', async () => {
  const audio = createAudioService();
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session unavailable'));
  await expect(audio.prepareCues()).rejects.toThrow();

  await audio.playCue('warning', 'Prepare subs');

  expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test('speaks in English 1 s after the sound starts', async () => {
  await createAudioService().playCue('warning', 'Prepare subs');

  jest.advanceTimersByTime(999);
  expect(Speech.speak).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(Speech.speak.mock.calls).toEqual([['Prepare subs', { language: 'en' }]]);
});

test('a warning replaces earlier speech', async () => {
  const audio = createAudioService();

  await audio.playCue('warning', 'Kai on for Ava.');
  await audio.playCue('warning', 'Isla on for Ava.');
  jest.runAllTimers();

  expect(Speech.stop).toHaveBeenCalledTimes(2);
  expect(getSpokenTexts()).toEqual(['Isla on for Ava.']);
});

test('the due cue is queued behind the names of the warning', async () => {
  const audio = createAudioService();

  await audio.playCue('warning', 'Kai on for Ava.');
  await audio.playCue('due', 'Subs now');
  jest.runAllTimers();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(getSpokenTexts()).toEqual(['Kai on for Ava.', 'Subs now']);
});

test('speaks when the sound fails', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session unavailable'));

  await expect(createAudioService().playCue('warning', 'Prepare subs')).rejects.toThrow();
  jest.runAllTimers();

  expect(getSpokenTexts()).toEqual(['Prepare subs']);
});

test('plays the sound when the speech engine fails', async () => {
  Speech.stop.mockRejectedValueOnce(new Error('Engine unavailable'));

  await expect(createAudioService().playCue('warning', 'Prepare subs')).rejects.toThrow();
  await jest.runAllTimersAsync();

  expect(getFirstPlayer().play).toHaveBeenCalledTimes(1);
});

test('stopCues mutes the sound and discards speech that has not started', async () => {
  const audio = createAudioService();
  await audio.playCue('due', 'Subs now');

  await audio.stopCues();
  jest.runAllTimers();

  expect(getFirstPlayer().volume).toBe(0);
  expect(getSpokenTexts()).toEqual([]);
});

test('a cue after stopCues is not muted', async () => {
  const audio = createAudioService();
  await audio.playCue('warning', 'Prepare subs');
  await audio.stopCues();

  await audio.playCue('warning', 'Prepare subs');

  expect(getFirstPlayer().volume).toBe(1);
});

test('prepareCues creates each player once', async () => {
  const audio = createAudioService();

  await audio.prepareCues();
  await audio.playCue('warning', 'Prepare subs');

  expect(createAudioPlayer).toHaveBeenCalledTimes(4);
});

test('prepareCues starts the speech engine', async () => {
  await createAudioService().prepareCues();

  expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});

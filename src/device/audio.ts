import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { AudioService, CueType } from '@/services';

const SOUND_ASSETS: Record<CueType, number> = {
  warning: require('../../assets/sounds/prepare_subs.wav'),
  due: require('../../assets/sounds/subs_due.wav'),
  periodEnd: require('../../assets/sounds/period_end.wav'),
  breakEnd: require('../../assets/sounds/break_end.wav'),
};

/** The longest sound lasts 900 ms. A completion event is not used because a call can suppress it. */
const SPEECH_DELAY_MS = 1000;

/** Android parses the value as a bare language subtag, so it must not have a region. */
const SPEECH_LANGUAGE = 'en';

export function createAudioService(): AudioService {
  const playersByAsset = new Map<number, AudioPlayer>();
  const speechTimeoutIds = new Set<ReturnType<typeof setTimeout>>();
  let isAudioModeSet = false;

  // On Android, every setAudioModeAsync turns the speakerphone on, which can reroute a phone call.
  async function ensureAudioMode(): Promise<void> {
    if (isAudioModeSet) return;
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    isAudioModeSet = true;
  }

  function loadPlayer(asset: number): AudioPlayer {
    // By default, iOS deactivates the audio session 100 ms after the sound, which ends the speech.
    const player =
      playersByAsset.get(asset) ?? createAudioPlayer(asset, { keepAudioSessionActive: true });
    playersByAsset.set(asset, player);
    return player;
  }

  async function playSound(type: CueType): Promise<void> {
    const player = loadPlayer(SOUND_ASSETS[type]);
    player.volume = 1;
    await ensureAudioMode();
    // The two tolerances default to infinity on iOS.
    await player.seekTo(0, 0, 0);
    player.play();
  }

  function scheduleSpeech(speech: string): void {
    const timeoutId = setTimeout(() => {
      speechTimeoutIds.delete(timeoutId);
      Speech.speak(speech, { language: SPEECH_LANGUAGE });
    }, SPEECH_DELAY_MS);
    speechTimeoutIds.add(timeoutId);
  }

  async function stopCues(): Promise<void> {
    for (const timeoutId of speechTimeoutIds) clearTimeout(timeoutId);
    speechTimeoutIds.clear();
    // A sound that the background interrupted resumes in the foreground, even after pause().
    for (const player of playersByAsset.values()) player.volume = 0;
    await Speech.stop();
  }

  return {
    async prepareCues() {
      await ensureAudioMode();
      for (const asset of Object.values(SOUND_ASSETS)) loadPlayer(asset);
      // Android starts its speech engine on the first call, which can take seconds.
      await Speech.getAvailableVoicesAsync();
    },

    async playCue(type, speech) {
      const interruption = type === 'warning' ? stopCues() : undefined;
      scheduleSpeech(speech);
      await Promise.all([interruption, playSound(type)]);
    },

    stopCues,
  };
}

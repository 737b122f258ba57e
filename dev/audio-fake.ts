import type { AudioService, CueType } from '@/services';

type AudioFake = AudioService & { playedCues: { type: CueType; speech: string }[] };

export function createAudioFake(): AudioFake {
  const playedCues: AudioFake['playedCues'] = [];
  return {
    playedCues,
    async prepareCues() {},
    async playCue(type, speech) {
      playedCues.push({ type, speech });
    },
    async stopCues() {},
  };
}

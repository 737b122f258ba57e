import { createAlertFake } from '../../dev/alert-fake';
import { createAudioFake } from '../../dev/audio-fake';
import { createBillingFake } from '../../dev/billing-fake';
import { createConnectivityFake } from '../../dev/connectivity-fake';
import { createKeepAwakeFake } from '../../dev/keep-awake-fake';
import { createVibrationFake } from '../../dev/vibration-fake';

export function createFakeServices(overrides = {}) {
  return {
    alertScheduler: createAlertFake(),
    audio: createAudioFake(),
    billing: createBillingFake(),
    connectivity: createConnectivityFake(),
    haptics: { playFeedback: jest.fn() },
    keepAwake: createKeepAwakeFake(),
    screenReader: { focusView: jest.fn() },
    share: { shareText: jest.fn(async () => {}) },
    vibration: createVibrationFake(),
    ...overrides,
  };
}

import { Platform, Vibration } from 'react-native';

import { createVibrationService } from '../vibration';

test.each([
  ['warning', { ios: [0, 650, 650], android: [0, 500, 150, 500, 150, 500] }],
  ['due', { ios: [0, 550], android: [0, 300, 150, 300] }],
  ['periodEnd', { ios: [0, 450, 450, 450], android: [0, 1500] }],
  ['breakEnd', { ios: [0, 1000], android: [0, 700, 300, 700] }],
])('the %s cue vibrates with the pattern of the platform', (type, patternByPlatform) => {
  createVibrationService().playPattern(type);

  expect(Vibration.vibrate.mock.calls).toEqual([[patternByPlatform[Platform.OS]]]);
});

test('cancels the previous pattern first', () => {
  createVibrationService().playPattern('due');

  const [cancelOrder] = Vibration.cancel.mock.invocationCallOrder;
  const [vibrateOrder] = Vibration.vibrate.mock.invocationCallOrder;
  expect(cancelOrder).toBeLessThan(vibrateOrder);
});

import { DevSettings, Linking } from 'react-native';

import { installBillingModeSwitch } from '../billing-mode-switch';

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { addMenuItem: jest.fn() },
}));

async function installSwitch(launchUrl = null) {
  const billing = { setMode: jest.fn() };
  const handlerByTitle = new Map();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  DevSettings.addMenuItem.mockImplementation((title, handler) =>
    handlerByTitle.set(title, handler),
  );

  await installBillingModeSwitch(billing);
  return { billing, handlerByTitle };
}

test('selects a mode from the dev menu', async () => {
  const { billing, handlerByTitle } = await installSwitch();

  handlerByTitle.get('Billing: expired (Pro has ended)')();

  expect(billing.setMode.mock.calls).toEqual([['expired']]);
});

test.each(['http://localhost:8081/?billing=pending', 'exp://localhost:8081/--/?billing=pending'])(
  'selects the mode in the launch URL %s',
  async (launchUrl) => {
    const { billing } = await installSwitch(launchUrl);

    expect(billing.setMode.mock.calls).toEqual([['pending']]);
  },
);

test('keeps the default mode without a billing parameter', async () => {
  const { billing } = await installSwitch('http://localhost:8081/');

  expect(billing.setMode).not.toHaveBeenCalled();
});

test('lists the valid modes when the parameter is unknown', async () => {
  await expect(installSwitch('http://localhost:8081/?billing=slow')).rejects.toThrow(
    /^billing must be one of succeed, cancel, .*, received "slow"$/,
  );
});

import { DevSettings, Linking, Platform } from 'react-native';

import { BILLING_MODE_DESCRIPTIONS, type BillingFake, type BillingMode } from './billing-fake';

const BILLING_MODES = Object.keys(BILLING_MODE_DESCRIPTIONS) as BillingMode[];

/** Returns the mode in the `billing` query parameter of url, or undefined without one. */
function parseBillingMode(url: string): BillingMode | undefined {
  const parameter = new URL(url).searchParams.get('billing');
  if (parameter === null) return undefined;

  const mode = BILLING_MODES.find((candidate) => candidate === parameter);
  if (mode) return mode;
  throw new Error(`billing must be one of ${BILLING_MODES.join(', ')}, received "${parameter}"`);
}

/** Selects the mode from React Native's dev menu, and from `?billing=<mode>` in the launch URL. */
export async function installBillingModeSwitch(billing: BillingFake): Promise<void> {
  // A browser has no dev menu.
  if (Platform.OS !== 'web') {
    for (const mode of BILLING_MODES) {
      const title = `Billing: ${mode} (${BILLING_MODE_DESCRIPTIONS[mode]})`;
      DevSettings.addMenuItem(title, () => billing.setMode(mode));
    }
  }

  const launchUrl = await Linking.getInitialURL();
  const launchMode = launchUrl ? parseBillingMode(launchUrl) : undefined;
  if (launchMode) billing.setMode(launchMode);
}

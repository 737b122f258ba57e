import { DevSettings, Linking, Platform } from 'react-native';

import { BILLING_MODE_DESCRIPTIONS, type BillingFake, type BillingMode } from './billing-fake';
import { parseQueryOption } from './query-option';

const BILLING_MODES = Object.keys(BILLING_MODE_DESCRIPTIONS) as BillingMode[];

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
  const launchMode = launchUrl ? parseQueryOption(launchUrl, 'billing', BILLING_MODES) : undefined;
  if (launchMode) billing.setMode(launchMode);
}

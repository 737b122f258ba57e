import { pressButton } from './app-driver';

/** Buys the preselected plan on the open Paywall and returns to the screen that opened it. */
export async function subscribeOnPaywall() {
  await pressButton(/^Subscribe for/);
  await pressButton('Continue');
}

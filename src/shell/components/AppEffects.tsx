import { useGameAlerts, useGameLifecycle } from '@/game';
import { useEntitlementSync } from '@/subscription';

import { isGameVisible, openActiveGame } from '../active-game-route';

/** Hosts the subscriptions that run on every screen. Mounted once the stores are loaded. */
export function AppEffects(): null {
  useEntitlementSync();
  useGameLifecycle();
  useGameAlerts({ onOpenGame: openActiveGame, isGameVisible });
  return null;
}

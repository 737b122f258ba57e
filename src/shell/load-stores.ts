import { useAlertHintStore } from '@/alert';
import { useGameStore } from '@/game';
import { usePreferences } from '@/preferences';
import { useDraftStore } from '@/setup';
import { useEntitlementStore } from '@/subscription';
import { useTeamStore } from '@/team';

/** The stores that are read before the first screen. Saved games are read on demand. */
const STARTUP_STORES = [
  useAlertHintStore,
  useDraftStore,
  useEntitlementStore,
  useGameStore,
  usePreferences,
  useTeamStore,
];

export async function loadStores(): Promise<void> {
  await Promise.all(STARTUP_STORES.map((store) => store.load()));
}

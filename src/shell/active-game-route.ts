import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import { getGameRouteName, useGameStore } from '@/game';
import type { RootStackParamList } from '@/navigation';

type StackState = { routes: { name: keyof RootStackParamList }[] };

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Returns a stack that shows the active game or its unsaved summary, with Teams below it. */
export function getActiveGameStackState(): StackState {
  const { game } = useGameStore.getState();
  if (!game) return { routes: [{ name: 'Teams' }] };
  return { routes: [{ name: 'Teams' }, { name: getGameRouteName(game) }] };
}

export function isGameVisible(): boolean {
  const routeName = navigationRef.current?.getCurrentRoute()?.name;
  return routeName === 'Game' || routeName === 'BenchDisplay';
}

export function openActiveGame(): void {
  // Until the container is ready, its initial state opens the game.
  if (!navigationRef.isReady() || !useGameStore.getState().game || isGameVisible()) return;

  // A reset would remove the Game route, which ends a rehearsal.
  const hasGameRoute = navigationRef.getRootState()?.routes.some((route) => route.name === 'Game');
  if (hasGameRoute) navigationRef.dispatch(StackActions.popTo('Game'));
  else navigationRef.reset(getActiveGameStackState());
}

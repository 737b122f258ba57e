import type { ReactElement } from 'react';

import { PlanView } from '@/components/plan';
import { formatClock, type Game } from '@/game-state';

import { applyLineupChange } from '../lineup-change';
import { formatGameStatus } from '../text/status-text';
import { useLiveGame } from '../use-live-game';

function formatSubtitle(game: Game, nowMs: number): string {
  const status = formatGameStatus(game, nowMs);
  return game.state === 'running' ? `${status} · ${formatClock(game, nowMs)}` : status;
}

export function GamePlanScreen(): ReactElement | null {
  const liveGame = useLiveGame();
  if (!liveGame) return null;

  const { game, nowMs } = liveGame;
  return (
    <PlanView
      game={game}
      nowMs={nowMs}
      subtitle={formatSubtitle(game, nowMs)}
      onChange={(changedGame) => applyLineupChange(() => changedGame, 'Plan updated')}
    />
  );
}

import type { Game, PlanBalance } from '@/game-state';
import { formatCount, formatDuration, formatList } from '@/lib';

import type { Tone } from '../ui';
import type { PlanDescription } from './plan-description';

/** The chart shows the figures of any further players. */
const MAX_LISTED_AMOUNT_COUNT = 3;

type BalanceNotice = { tone: Tone; title: string; message: string };

/** Returns one sentence for each amount, such as "Ava and Leo get 10:00 less." */
function formatShortPlayers({ shortPlayers }: PlanBalance): string {
  const distinctAmountsSec = [...new Set(shortPlayers.map(({ shortSec }) => shortSec))];
  const sentences: string[] = [];
  let unlistedCount = shortPlayers.length;

  for (const amountSec of distinctAmountsSec.slice(0, MAX_LISTED_AMOUNT_COUNT)) {
    const names = shortPlayers
      .filter(({ shortSec }) => shortSec === amountSec)
      .map(({ player }) => player.name);
    const verb = names.length === 1 ? 'gets' : 'get';
    sentences.push(`${formatList(names)} ${verb} ${formatDuration(amountSec)} less.`);
    unlistedCount -= names.length;
  }
  if (unlistedCount > 0) {
    sentences.push(`${formatCount(unlistedCount, 'other gets', 'others get')} less too.`);
  }
  return sentences.join(' ');
}

function getBestPossibleTitle({ config, state }: Game): string {
  if (config.planMode === 'breaksOnly') return 'The fairest split with subs at breaks';
  return state === 'ready'
    ? 'This game can’t be split evenly'
    : 'Too little time left to even it out';
}

function explainProportions({ config, players }: Game): string {
  const excludesGoalTime = !config.countsGoalTime && players.some((player) => player.nonRotating);
  return excludesGoalTime
    ? 'Everyone gets an equal share of the time they’re available and not in goal.'
    : 'Anyone who missed part of the game gets an equal share of the rest.';
}

/** Explains why the projected times differ. Returns undefined if they are even. */
export function getBalanceNotice(
  game: Game,
  { fairness, tone, balance }: PlanDescription,
): BalanceNotice | undefined {
  switch (fairness) {
    case 'uneven': {
      const title = `Uneven by ${formatDuration(balance.spreadSec)}`;
      return { tone, title, message: formatShortPlayers(balance) };
    }
    case 'bestPossible':
      return { tone, title: getBestPossibleTitle(game), message: formatShortPlayers(balance) };
    case 'proportional':
      return { tone: 'info', title: 'Why the minutes differ', message: explainProportions(game) };
    default:
      return undefined;
  }
}

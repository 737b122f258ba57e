import type { Game, PlanBalance, PlayerGameStat } from '@/game-state';
import { formatCount, formatDuration, formatList } from '@/lib';

import type { Tone } from '../ui';
import { getReservePlayers, type PlanDescription } from './plan-description';

/** The chart shows the figures of any further players. */
const MAX_LISTED_AMOUNT_COUNT = 3;
const MAX_LIST_LENGTH = 7;

type BalanceNotice = { tone: Tone; title: string; message: string };

function formatNames(names: readonly string[]): string {
  if (names.length <= MAX_LIST_LENGTH) return formatList(names);
  const listedNames = names.slice(0, MAX_LIST_LENGTH - 1);
  return formatList([...listedNames, `${names.length - listedNames.length} others`]);
}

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
    sentences.push(`${formatNames(names)} ${verb} ${formatDuration(amountSec)} less.`);
    unlistedCount -= names.length;
  }
  if (unlistedCount > 0) {
    sentences.push(`${formatCount(unlistedCount, 'other gets', 'others get')} less too.`);
  }
  return sentences.join(' ');
}

function isOnlyInGoal({ stints, projectedStints }: PlayerGameStat): boolean {
  return [...stints, ...projectedStints].every((stint) => stint.inGoal);
}

function getBestPossibleTitle({ config, state }: Game, { stats, maxSec }: PlanDescription): string {
  if (config.planMode === 'breaksOnly') return 'The fairest split with subs at breaks';
  const maxTimeStats = stats.filter((stat) => stat.projectedSec === maxSec);
  if (config.countsGoalTime && maxTimeStats.every(isOnlyInGoal)) {
    return 'Time in goal is more than an equal share';
  }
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

function getReserveNotice(game: Game): BalanceNotice | undefined {
  const names = getReservePlayers(game).map(({ name }) => name);
  if (names.length === 0) return undefined;
  return {
    tone: 'warning',
    title: `${formatNames(names)} ${names.length === 1 ? 'isn’t' : 'aren’t'} in the plan`,
    message: 'A locked player stays on the bench.',
  };
}

/** Explains why the projected times differ. Returns undefined if they are even. */
export function getBalanceNotice(
  game: Game,
  description: PlanDescription,
): BalanceNotice | undefined {
  const { fairness, tone, balance } = description;
  switch (fairness) {
    case 'uneven': {
      const title = `Uneven by ${formatDuration(balance.spreadSec)}`;
      return { tone, title, message: formatShortPlayers(balance) };
    }
    case 'bestPossible': {
      const title = getBestPossibleTitle(game, description);
      return { tone, title, message: formatShortPlayers(balance) };
    }
    case 'proportional':
      return { tone: 'info', title: 'Why the minutes differ', message: explainProportions(game) };
    default:
      return getReserveNotice(game);
  }
}

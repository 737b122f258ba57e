import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatGameDate } from '@/components/summary';
import { AppText, Icon, Scoreboard, Shirt, useAnnouncement } from '@/components/ui';
import type { GameSummary } from '@/game-state';
import { formatCount } from '@/lib';

import { getStanding, type SeasonTotals } from '../season';
import { formatSeasonDeviation } from '../season-text';
import { getRunningDeviationsSec } from '../season-trend';
import { TrendChart } from './TrendChart';

/** More markers than this would touch each other on a phone. */
const MAX_CHART_GAME_COUNT = 20;
const MAX_LARGE_HEADLINE_LENGTH = 30;

function formatPlayerHeadline({ player, gameCount, deviationSec }: SeasonTotals): string {
  if (gameCount === 0) return `${player.name} hasn’t played yet`;
  return `${player.name} is ${formatSeasonDeviation(deviationSec)}`;
}

type Props = {
  /** Newest first. */
  games: readonly GameSummary[];
  /** Furthest behind first. */
  squad: readonly SeasonTotals[];
  selectedTotals?: SeasonTotals;
};

/** Highlights the selected player, or else whoever is furthest behind. */
export function SeasonHero({ games, squad, selectedTotals }: Props): ReactElement {
  const recentGames = games.slice(0, MAX_CHART_GAME_COUNT);
  const [latestGame] = recentGames;
  const headlineTotals =
    selectedTotals ?? squad.find(({ deviationSec }) => getStanding(deviationSec) === 'behind');
  const lineTotals = headlineTotals ?? squad[0];
  const headline = headlineTotals ? formatPlayerHeadline(headlineTotals) : 'Nobody is behind';
  useAnnouncement(selectedTotals && headline);

  return (
    <Scoreboard className="mt-2 rounded-card pb-3 pl-2 pr-4 pt-3.5">
      <View className="flex-row items-center gap-3 pb-2 pl-2">
        <View className="flex-1">
          <AppText variant="caption" color="on-scoreboard-secondary">
            After {formatCount(games.length, 'game')}
          </AppText>
          <AppText
            role="heading"
            variant={headline.length > MAX_LARGE_HEADLINE_LENGTH ? 'heading' : 'title'}
            color="on-scoreboard"
          >
            {headline}
          </AppText>
        </View>
        {headlineTotals ? (
          <Shirt player={headlineTotals.player} variant="white" size={42} />
        ) : (
          <Icon name="checkmark-circle" size={40} color="accent" />
        )}
      </View>
      <TrendChart
        allSeriesSec={squad.map((totals) => getRunningDeviationsSec(totals, recentGames))}
        highlightedSeriesSec={lineTotals && getRunningDeviationsSec(lineTotals, recentGames)}
      />
      <View aria-hidden className="flex-row justify-between pl-2 pr-14">
        <AppText variant="footnote" color="on-scoreboard-secondary">
          {games.length > recentGames.length ? `${recentGames.length} games ago` : 'Season start'}
        </AppText>
        <AppText variant="footnote" color="on-scoreboard-secondary">
          {latestGame && formatGameDate(latestGame, 'dayAndMonth')}
        </AppText>
      </View>
    </Scoreboard>
  );
}

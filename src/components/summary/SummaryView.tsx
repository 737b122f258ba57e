import type { ReactElement, ReactNode } from 'react';

import type { GameSummary } from '@/game-state';

import { disambiguateNames } from '../player-names';
import { ShareButton } from '../share';
import { KeeperList, StintChart } from '../stint-chart';
import { Screen, ScreenHeader, SectionHeader } from '../ui';
import { formatGameDate } from './game-date';
import { createSummaryChartRows } from './summary-chart-rows';
import { getSummaryTitle } from './summary-description';
import { formatSummaryShareText } from './summary-share-text';
import { SummaryHero } from './SummaryHero';

type Props = { game: GameSummary; footer: ReactNode; sheet?: ReactNode };

/** The whole screen for a finished game, before and after it is saved. */
export function SummaryView({ game, footer, sheet }: Props): ReactElement {
  const summary = { ...game, players: disambiguateNames(game.players) };
  const header = (
    <ScreenHeader
      title={getSummaryTitle(summary)}
      subtitle={`${summary.teamName} · ${formatGameDate(summary, 'date')}`}
      trailing={
        <ShareButton label="Share summary" getText={() => formatSummaryShareText(summary)} />
      }
    />
  );

  return (
    <Screen
      header={header}
      headerSurface="scoreboard"
      hero={<SummaryHero summary={summary} />}
      footer={footer}
      sheet={sheet}
    >
      <SectionHeader title="Minutes played" detail="Against target" />
      <StintChart
        rows={createSummaryChartRows(summary)}
        periodEndTimesSec={summary.periodEndTimesSec}
        periodCount={summary.periodCount}
      />
      <KeeperList keepers={summary.players.filter((player) => player.isKeeper)} />
    </Screen>
  );
}

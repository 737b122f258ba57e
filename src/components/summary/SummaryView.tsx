import { useMemo, type ReactElement, type ReactNode } from 'react';

import type { GameSummary } from '@/game-state';

import { useKeeperText } from '../keeper-text';
import { disambiguateNames } from '../player-names';
import { ShareButton } from '../share';
import { Screen, ScreenHeader } from '../ui';
import { formatGameDate } from './game-date';
import { getSummaryTitle } from './summary-description';
import { formatSummaryShareText } from './summary-share-text';
import { SummaryChart } from './SummaryChart';
import { SummaryHero } from './SummaryHero';

type Props = { game: GameSummary; footer: ReactNode; sheet?: ReactNode };

/** The whole screen for a finished game, before and after it is saved. */
export function SummaryView({ game, footer, sheet }: Props): ReactElement {
  const keeperText = useKeeperText();
  const summary = useMemo(() => ({ ...game, players: disambiguateNames(game.players) }), [game]);
  const header = (
    <ScreenHeader
      title={getSummaryTitle(summary)}
      subtitle={`${summary.teamName} · ${formatGameDate(summary, 'date')}`}
      trailing={
        <ShareButton
          label="Share summary"
          getText={() => formatSummaryShareText(summary, keeperText)}
        />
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
      <SummaryChart summary={summary} />
    </Screen>
  );
}

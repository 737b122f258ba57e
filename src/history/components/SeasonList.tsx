import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AppText, CardSegment, SectionHeader } from '@/components/ui';

import type { TeamGames } from '../saved-game-storage';
import { calculateSeason, type SeasonTotals } from '../season';
import { createSeasonTable, type RosterPlayer } from '../season-table';
import { getDeviationScaleSec } from '../season-trend';
import { LIST_CONTENT_CLASS, UnreadableGamesNotice } from './HistoryStates';
import { SeasonHero } from './SeasonHero';
import { SeasonRow } from './SeasonRow';

type Props = TeamGames & { teamId: string; players: readonly RosterPlayer[] };

export function SeasonList({ teamId, games, unreadableCount, players }: Props): ReactElement {
  const listRef = useRef<FlatList<SeasonTotals>>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const season = useMemo(() => calculateSeason(games), [games]);
  const { squad, formerPlayers } = createSeasonTable(season, players);
  const rows = [...squad, ...formerPlayers];
  const scaleSec = getDeviationScaleSec(rows.map(({ deviationSec }) => deviationSec));

  function toggleSelection(playerId: string): void {
    setSelectedId(playerId === selectedId ? undefined : playerId);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderRow(totals: SeasonTotals): ReactElement {
    const isInSquad = squad.includes(totals);
    const section = isInSquad ? squad : formerPlayers;
    const index = section.indexOf(totals);
    return (
      <>
        {index === 0 && (
          <SectionHeader title={isInSquad ? 'Squad' : 'Former players'} detail="Against target" />
        )}
        <CardSegment index={index} count={section.length}>
          <SeasonRow
            totals={totals}
            scaleSec={scaleSec}
            shirtVariant={isInSquad ? 'field' : 'bench'}
            isSelected={totals.player.id === selectedId}
            onPress={() => toggleSelection(totals.player.id)}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      windowSize={5}
      keyExtractor={({ player }) => player.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <>
          <UnreadableGamesNotice teamId={teamId} count={unreadableCount} />
          <SeasonHero
            games={games}
            squad={squad}
            selectedTotals={rows.find(({ player }) => player.id === selectedId)}
          />
        </>
      }
      ListFooterComponent={
        <AppText variant="caption" color="secondary" className="px-1 pt-3">
          Players who are behind get the longer share when a game can’t be split evenly. Missing a
          game or getting injured never puts anyone behind.
        </AppText>
      }
      contentContainerClassName={LIST_CONTENT_CLASS}
    />
  );
}

import { useMemo, type ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { formatGameDate } from '@/components/summary';
import { CardSegment, CONTENT_COLUMN_CLASS, EmptyState, SectionHeader } from '@/components/ui';
import type { GameSummary } from '@/game-state';
import { formatCount } from '@/lib';

import { useTeamHistory } from '../history-store';
import { groupGamesByMonth } from '../month-sections';
import { HistoryRow } from './HistoryRow';
import { StateContainer, UnloadedState, UnreadableGamesNotice } from './HistoryStates';

type Props = { teamId: string; onDeletePress: (game: GameSummary) => void };

export function HistoryTab({ teamId, onDeletePress }: Props): ReactElement {
  const history = useTeamHistory(teamId);
  const sections = useMemo(
    () => (history.status === 'loaded' ? groupGamesByMonth(history.games) : []),
    [history],
  );

  if (history.status !== 'loaded') {
    return (
      <StateContainer>
        <UnloadedState teamId={teamId} status={history.status} />
      </StateContainer>
    );
  }

  if (sections.length === 0) {
    return (
      <StateContainer>
        <EmptyState
          icon="bookmarks"
          title="No saved games yet"
          message="After a game, tap “Save to history” and everyone’s minutes are kept here."
        />
      </StateContainer>
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={(game) => game.id}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <View className={CONTENT_COLUMN_CLASS}>
          <UnreadableGamesNotice teamId={teamId} count={history.unreadableCount} />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View className={CONTENT_COLUMN_CLASS}>
          <SectionHeader
            title={formatGameDate(section, 'monthAndYear')}
            detail={formatCount(section.data.length, 'game')}
          />
        </View>
      )}
      renderItem={({ item: game, index, section }) => (
        <View className={CONTENT_COLUMN_CLASS}>
          <CardSegment index={index} count={section.data.length}>
            <HistoryRow game={game} onDeletePress={onDeletePress} />
          </CardSegment>
        </View>
      )}
      ListFooterComponent={<View className="h-5" />}
    />
  );
}

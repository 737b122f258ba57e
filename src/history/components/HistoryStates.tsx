import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, CONTENT_COLUMN_CLASS, EmptyState, ListCard, Notice } from '@/components/ui';
import { formatCount } from '@/lib';

import { loadTeamHistory } from '../history-store';

const SKELETON_ROW_COUNT = 4;

export const LIST_CONTENT_CLASS = `${CONTENT_COLUMN_CLASS} grow pb-5`;

/** Lets a state that stands in for a list scroll on a small phone. */
export function StateContainer({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerClassName={LIST_CONTENT_CLASS}>{children}</ScrollView>;
}

function LoadingState(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading saved games">
      <View className="mb-2.5 ml-1 mt-[17px] h-3 w-28 rounded-full bg-muted" />
      <ListCard>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-3.5 py-3">
            <View className="h-[52px] w-[52px] rounded-tile bg-muted" />
            <View className="flex-1 gap-2.5">
              <View className="h-3.5 w-3/5 rounded-full bg-muted" />
              <View className="h-3 w-2/5 rounded-full bg-muted" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

type UnloadedStateProps = { teamId: string; status: 'loading' | 'failed' };

export function UnloadedState({ teamId, status }: UnloadedStateProps): ReactElement {
  if (status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle"
      title="Couldn’t open your games"
      message="Evenbench couldn’t read this team’s saved games from your phone."
    >
      <Button
        label="Try again"
        icon="refresh"
        variant="secondary"
        onPress={() => loadTeamHistory(teamId)}
      />
    </EmptyState>
  );
}

type UnreadableGamesNoticeProps = { teamId: string; count: number };

export function UnreadableGamesNotice({
  teamId,
  count,
}: UnreadableGamesNoticeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="pt-2">
      <Notice
        tone="warning"
        title={`Couldn’t open ${formatCount(count, 'game')}`}
        message="The rest are shown."
        action={{ label: 'Try again', onPress: () => loadTeamHistory(teamId) }}
      />
    </View>
  );
}

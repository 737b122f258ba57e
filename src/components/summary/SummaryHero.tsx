import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GameSummary } from '@/game-state';

import { AppText } from '../ui';
import { getSummaryHeadline, getSummaryNotes } from './summary-description';
import { SummaryStats } from './SummaryStats';

type Props = { summary: GameSummary };

export function SummaryHero({ summary }: Props): ReactElement {
  const notes = getSummaryNotes(summary);
  return (
    <View className="pt-2">
      <AppText role="heading" variant="title" color="on-scoreboard" className="text-center">
        {getSummaryHeadline(summary)}
      </AppText>
      {notes.length > 0 && (
        <AppText variant="caption" color="on-scoreboard-secondary" className="text-center">
          {notes.join(' ')}
        </AppText>
      )}
      <SummaryStats summary={summary} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GameSummary } from '@/game-state';
import { formatDuration } from '@/lib';

import { AppText } from '../ui';
import { ScoreboardStat } from './ScoreboardStat';
import { getSummaryHeadline, getSummaryNotes } from './summary-description';

type Props = { summary: GameSummary };

export function SummaryHero({ summary }: Props): ReactElement {
  const { targetSec, spreadSec, doneRotationCount, rotationCount } = summary;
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
      <View className="flex-row pt-2">
        <ScoreboardStat label="Target" value={formatDuration(targetSec)} />
        <ScoreboardStat label="Biggest gap" value={formatDuration(spreadSec)} />
        <ScoreboardStat
          label="Rotations"
          value={rotationCount === 0 ? '0' : `${doneRotationCount}/${rotationCount}`}
          spokenValue={`${doneRotationCount} of ${rotationCount} done`}
        />
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { getBreakTimesSec, getElapsedSec, getGameLengthSec, type Rotation } from '@/game-state';

import type { LiveGame } from '../../use-live-game';

/** More markers would overlap and hide the bar. */
const MAX_MARKER_COUNT = 24;

const MARKER_CLASS_BY_STATUS: Record<Rotation['status'], string> = {
  planned: 'border-scoreboard-end bg-on-scoreboard',
  done: 'border-scoreboard-end bg-accent',
  skipped: 'border-on-scoreboard-secondary bg-scoreboard-end',
};

/** The whole game as a bar, with a gap for each break and a marker for each rotation. */
export function GameProgress({ game, nowMs }: LiveGame): ReactElement {
  const lengthSec = Math.max(1, getGameLengthSec(game));

  const markedRotations = game.rotations.length <= MAX_MARKER_COUNT ? game.rotations : [];

  function getOffset(gameSec: number): DimensionValue {
    return `${(100 * gameSec) / lengthSec}%`;
  }

  return (
    <View aria-hidden className="mx-2 h-3 justify-center">
      <View className="h-1.5 overflow-hidden rounded-full bg-scoreboard-border">
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: getOffset(getElapsedSec(game, nowMs)) }}
        />
        {getBreakTimesSec(game).map((breakTimeSec, index) => (
          <View
            key={index}
            className="absolute -ml-0.5 h-full w-1 bg-scoreboard-end"
            style={{ left: getOffset(breakTimeSec) }}
          />
        ))}
      </View>
      {markedRotations.map(({ id, dueSec, doneAtSec, status }) => (
        <View
          key={id}
          className={`absolute -ml-1.5 h-3 w-3 rounded-full border-2 ${MARKER_CLASS_BY_STATUS[status]}`}
          style={{ left: getOffset(doneAtSec ?? dueSec) }}
        />
      ))}
    </View>
  );
}

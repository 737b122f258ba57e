import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { estimateMaxNameWidth } from '@/components/player-names';
import { Button, Sheet } from '@/components/ui';

import { AttendanceTile } from './AttendanceTile';
import { applyAttendance } from '../../lineup/attendance';
import { formatAttendance } from '../../lineup/labels';
import type { DraftPlayer, StartingLineup } from '../../lineup/lineup';

const NAME_FONT_SIZE = 15;

/** Two lines of a half-width tile. */
const MAX_TWO_COLUMN_NAME_WIDTH = 170;

type Props = {
  /** In roster order, so that a tile stays where it is when it is tapped. */
  players: readonly DraftPlayer[];
  lineup: StartingLineup;
  onChange: (lineup: StartingLineup) => void;
  onClose: () => void;
};

export function AttendanceSheet({ players, lineup, onChange, onClose }: Props): ReactElement {
  // Every change starts from the initial lineup, so a second tap restores the player's slot.
  const [initialLineup] = useState(lineup);
  const absentIds = lineup.unavailable.map(({ id }) => id);
  const isEveryonePresent = absentIds.length === 0;
  const hasLongNames = estimateMaxNameWidth(players, NAME_FONT_SIZE) > MAX_TWO_COLUMN_NAME_WIDTH;

  function setAbsentIds(playerIds: string[]): void {
    onChange(applyAttendance(initialLineup, playerIds));
  }

  function togglePlayer(playerId: string): void {
    const otherIds = absentIds.filter((id) => id !== playerId);
    setAbsentIds(absentIds.includes(playerId) ? otherIds : [...otherIds, playerId]);
  }

  return (
    <Sheet
      title="Who’s here today?"
      subtitle={`${formatAttendance(lineup)}. Tap anyone who is away.`}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            label={isEveryonePresent ? 'Untick all' : 'Tick all'}
            variant="secondary"
            onPress={() => setAbsentIds(isEveryonePresent ? players.map(({ id }) => id) : [])}
            className="flex-1"
          />
          <Button label="Done" onPress={onClose} className="flex-1" />
        </View>
      }
    >
      <View className="-m-1 flex-row flex-wrap">
        {players.map((player) => (
          <AttendanceTile
            key={player.id}
            player={player}
            isFullWidth={hasLongNames}
            isPresent={!absentIds.includes(player.id)}
            onPress={() => togglePlayer(player.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

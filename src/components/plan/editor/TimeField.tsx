import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ClockReading, Game } from '@/game-state';
import { hasPeriodInTime } from '@/game-state';

import { Card, SegmentedControl, StepperRow } from '../../ui';
import { getMaxClockSec, getPeriodOptions } from '../clock-entry';

const TIME_STEP_SEC = 15;

type Props = {
  game: Game;
  reading: ClockReading;
  onChange: (reading: ClockReading) => void;
  onValidityChange: (isValid: boolean) => void;
};

/** Enters a rotation's time in the direction of the game's clock. */
export function TimeField({ game, reading, onChange, onValidityChange }: Props): ReactElement {
  return (
    <Card>
      {hasPeriodInTime(game.config) && (
        <View className="px-3.5 pt-3.5">
          <SegmentedControl
            label="Period"
            options={getPeriodOptions(game)}
            value={reading.periodIndex}
            onChange={(periodIndex) => onChange({ ...reading, periodIndex })}
          />
        </View>
      )}
      <StepperRow
        title={game.config.countDown ? 'Time left' : 'Time'}
        unit="duration"
        min={0}
        max={getMaxClockSec(game, reading.periodIndex)}
        step={TIME_STEP_SEC}
        value={reading.clockSec}
        onChange={(clockSec) => onChange({ ...reading, clockSec })}
        onValidityChange={onValidityChange}
      />
    </Card>
  );
}

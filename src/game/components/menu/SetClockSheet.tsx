import { type ReactElement, useState } from 'react';

import { getMaxClockSec, getPeriodOptions, hasPeriodInTime } from '@/components/plan';
import { Button, FieldError, NumberFields, SegmentedControl, Sheet } from '@/components/ui';
import {
  type ClockReading,
  type Game,
  getClockReading,
  getElapsedSec,
  getSubsMovedByClock,
  parseClockReading,
} from '@/game-state';

import { setGameClock } from '../../game-commands';
import type { GameController } from '../../use-game-controller';

function formatInstruction(game: Game): string {
  const instruction = `Enter the time ${game.config.countDown ? 'left ' : ''}on the official clock.`;
  return game.state === 'ready' ? `${instruction} The game starts from there.` : instruction;
}

type Props = { controller: GameController; initialReading?: ClockReading };

export function SetClockSheet({ controller, initialReading }: Props): ReactElement {
  const { game, nowMs, openSheet, closeSheet } = controller;
  const currentReading = getClockReading(
    game,
    Math.floor(getElapsedSec(game, nowMs)),
    game.periodIndex,
  );
  const [reading, setReading] = useState(initialReading ?? currentReading);
  const [isTextValid, setIsTextValid] = useState(true);
  const gameSec = parseClockReading(game, reading);

  function submitReading(): void {
    if (gameSec === undefined) return;
    if (getSubsMovedByClock(game, gameSec)) openSheet({ type: 'confirmClock', reading, gameSec });
    else setGameClock(controller, reading, gameSec);
  }

  return (
    <Sheet
      title="Set the clock"
      subtitle={formatInstruction(game)}
      onClose={closeSheet}
      footer={
        <Button
          label="Set clock"
          icon="time"
          disabled={!isTextValid || gameSec === undefined}
          onPress={submitReading}
        />
      }
    >
      {hasPeriodInTime(game.config) && (
        <SegmentedControl
          label="Period"
          options={getPeriodOptions(game)}
          value={reading.periodIndex}
          onChange={(periodIndex) => setReading({ ...reading, periodIndex })}
        />
      )}
      <NumberFields
        label="Clock"
        unit="duration"
        min={0}
        max={getMaxClockSec(game, reading.periodIndex)}
        initialValue={reading.clockSec}
        onChange={(clockSec) => setReading({ ...reading, clockSec })}
        onValidityChange={setIsTextValid}
      />
      {isTextValid && gameSec === undefined && (
        <FieldError message="That period was ended before this time. Choose another time." />
      )}
    </Sheet>
  );
}

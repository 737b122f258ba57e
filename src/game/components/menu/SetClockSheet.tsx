import { type ReactElement, useState } from 'react';

import { getMaxClockSec, getPeriodOptions } from '@/components/plan';
import { Button, FieldError, NumberFields, SegmentedControl, Sheet } from '@/components/ui';
import {
  type ClockReading,
  type Game,
  getClockReading,
  getPeriodLabel,
  getPeriodStartSec,
  getSubsMovedByClock,
  getWholeElapsedSec,
  hasPeriodInTime,
  parseClockReading,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { setGameClock } from '../../game-commands';
import type { GameController } from '../../use-game-controller';

/** In a break, the clock is usually set because the next period has started without it. */
function getDefaultReading(game: Game, nowMs: number): ClockReading {
  const periodIndex = game.state === 'break' ? game.periodIndex + 1 : game.periodIndex;
  return getClockReading(game, getWholeElapsedSec(game, nowMs), periodIndex);
}

function formatInstruction(game: Game, { periodIndex }: ClockReading): string {
  const { countDown } = game.config;
  const instruction = `Enter the time ${countDown ? 'left ' : ''}on the official clock.`;
  if (game.state === 'ready') return `${instruction} The game starts from there.`;
  if (countDown || periodIndex === 0) return instruction;

  // A referee's watch often restarts at 0:00 in each period, and this clock does not.
  const { clockSec } = getClockReading(game, getPeriodStartSec(game, periodIndex), periodIndex);
  const periodLabel = getPeriodLabel(game.config, periodIndex);
  return `${instruction} ${periodLabel} counts on from ${formatDuration(clockSec)}.`;
}

type Props = { controller: GameController; initialReading?: ClockReading };

export function SetClockSheet({ controller, initialReading }: Props): ReactElement {
  const { game, nowMs, openSheet, closeSheet } = controller;
  const [reading, setReading] = useState(initialReading ?? getDefaultReading(game, nowMs));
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
      subtitle={formatInstruction(game, reading)}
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

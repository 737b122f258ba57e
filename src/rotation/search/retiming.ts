import { clamp } from '../../lib';
import type { PlanContext } from '../context';
import { MIN_INTERVAL_SEC } from '../limits';
import { addBenchTime, type Interval, type Schedule } from '../simulation/schedule';
import { ceilToStep, floorToStep, roundToStep, STEP_SEC } from '../spacing';

const FINE_SWEEP_COUNT = 14;
const STEP_SWEEP_COUNT = 6;

/** An interval and its working length, which is written back by applyDurations. */
type Span = { interval: Interval; durationSec: number; minDurationSec: number };

/** Groups the intervals between two immovable boundaries. Time moves only within a group. */
function createSegments({ intervals }: Schedule): Span[][] {
  const segments: Span[][] = [];
  intervals.forEach((interval, index) => {
    const { startSec, endSec, isMovable } = interval;
    // The margins keep MIN_INTERVAL_SEC after rounding, beside a boundary that is off the step.
    const startMarginSec = isMovable ? 0 : ceilToStep(startSec) - startSec;
    const endMarginSec = intervals[index + 1]?.isMovable ? 0 : endSec - floorToStep(endSec);
    const minDurationSec = MIN_INTERVAL_SEC + startMarginSec + endMarginSec;

    if (!isMovable) segments.push([]);
    segments[segments.length - 1]?.push({
      interval,
      durationSec: endSec - startSec,
      minDurationSec,
    });
  });
  return segments;
}

function sumBenchPlayedSec(span: Span): number {
  return span.interval.bench.reduce((totalSec, player) => totalSec + player.playedSec, 0);
}

function extendSpan(span: Span, addedSec: number): void {
  if (addedSec === 0) return;
  span.durationSec += addedSec;
  addBenchTime(span.interval, addedSec);
}

/** Moves time to the span whose bench has played more, which lowers the variance of playedSec. */
function balanceSpans(a: Span, b: Span, maxPairCount: number, unitSec: number): void {
  // Two benches differ in at most 2 · maxPairCount players, so this divisor never overshoots.
  const idealSec = (sumBenchPlayedSec(a) - sumBenchPlayedSec(b)) / (2 * maxPairCount);
  const movedSec = clamp(
    Math.round(idealSec / unitSec) * unitSec,
    a.minDurationSec - a.durationSec,
    b.durationSec - b.minDurationSec,
  );
  extendSpan(a, movedSec);
  extendSpan(b, -movedSec);
}

/** Rounds each boundary rather than each duration, so that the error does not accumulate. */
function applyDurations(spans: readonly Span[]): void {
  spans.forEach((span, index) => {
    const next = spans[index + 1];
    if (!next) return;
    const exactSec = span.interval.startSec + span.durationSec;
    const boundarySec = roundToStep(exactSec);
    extendSpan(span, boundarySec - exactSec);
    extendSpan(next, exactSec - boundarySec);
    span.interval.endSec = boundarySec;
    next.interval.startSec = boundarySec;
  });
}

/** Evens out playedSec by coordinate descent on the interval lengths. Mutates schedule. */
export function retimeSchedule(
  context: PlanContext,
  schedule: Schedule,
  sweepCount: number,
  unitSec = 1,
): void {
  for (const spans of createSegments(schedule).filter((segment) => segment.length > 1)) {
    for (let sweepIndex = 0; sweepIndex < sweepCount; sweepIndex++) {
      // A varying stride lets time pass an interval that is already at its minimum.
      const stride = 1 + (sweepIndex % Math.floor(spans.length / 2));
      spans.forEach((span, index) => {
        const other = spans[(index + stride) % spans.length];
        if (other) balanceSpans(span, other, context.maxPairCount, unitSec);
      });
    }
    applyDurations(spans);
  }
}

export function roundSchedule(schedule: Schedule): void {
  createSegments(schedule).forEach(applyDurations);
}

/** Retimes thoroughly. The second pass, in whole steps, recovers some of what rounding costs. */
export function refineSchedule(context: PlanContext, schedule: Schedule): void {
  retimeSchedule(context, schedule, FINE_SWEEP_COUNT);
  retimeSchedule(context, schedule, STEP_SWEEP_COUNT, STEP_SEC);
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Numeral } from '@/components/ui';
import {
  adjustClock,
  canAdjustClock,
  CLOCK_STEP_SEC,
  formatClock,
  type Game,
  isFastForwarding,
  isRehearsal,
} from '@/game-state';
import { formatDuration } from '@/lib';
import { useHapticFeedback } from '@/preferences';
import type { ColorToken } from '@/theme';

import { updateGame } from '../../game-store';
import { type SizeClass, useLayoutMetrics } from '../../layout-metrics';
import type { LiveGame } from '../../use-live-game';

const MAX_CLOCK_SIZE: Record<SizeClass, number> = { compact: 74, regular: 100, large: 136 };
/** Both step buttons and their gaps. */
const STEP_BUTTONS_WIDTH = 116;
const CHARACTER_WIDTH_EM = 0.46;

function getClockColor(game: Game): ColorToken {
  if (isFastForwarding(game) || isRehearsal(game)) return 'accent';
  return game.state === 'paused' ? 'on-scoreboard-secondary' : 'on-scoreboard';
}

function StepButton({ game, deltaSec }: { game: Game; deltaSec: number }): ReactElement {
  const playFeedback = useHapticFeedback();
  const isEnabled = canAdjustClock(game, deltaSec);

  function stepClock(): void {
    updateGame((current, nowMs) => adjustClock(current, deltaSec, nowMs));
    playFeedback('selection');
  }

  return (
    <Pressable
      role="button"
      aria-label={`${deltaSec < 0 ? 'Rewind' : 'Forward'} ${CLOCK_STEP_SEC} seconds`}
      disabled={!isEnabled}
      onPress={stepClock}
      className={`h-[52px] w-[52px] items-center justify-center rounded-full bg-scoreboard-control active:opacity-60 ${isEnabled ? '' : 'opacity-40'}`}
    >
      <Numeral allowFontScaling={false} size={19} color="on-scoreboard">
        {`${deltaSec < 0 ? '−' : '+'}${CLOCK_STEP_SEC}s`}
      </Numeral>
    </Pressable>
  );
}

export function GameClock({ game, nowMs }: LiveGame): ReactElement {
  const { contentWidth, sizeClass } = useLayoutMetrics();
  const clockText = formatClock(game, nowMs);

  // The size fits the longest reading of the game, so that it never changes during play.
  const maxTextWidthEm = formatDuration(game.config.lengthSec).length * CHARACTER_WIDTH_EM;
  const fittingSize = Math.floor((contentWidth - STEP_BUTTONS_WIDTH) / maxTextWidthEm);
  const size = Math.min(fittingSize, MAX_CLOCK_SIZE[sizeClass]);

  return (
    <View className="flex-row items-center justify-between">
      <StepButton game={game} deltaSec={-CLOCK_STEP_SEC} />
      <Numeral
        role="timer"
        aria-label={`Game clock ${clockText}`}
        size={size}
        color={getClockColor(game)}
        className="-mb-1 -mt-2"
      >
        {clockText}
      </Numeral>
      <StepButton game={game} deltaSec={CLOCK_STEP_SEC} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, Numeral, Shirt, type ShirtVariant } from '@/components/ui';
import { formatCount, formatDeviation } from '@/lib';
import type { ColorToken } from '@/theme';

import { getStanding, type SeasonTotals, type Standing } from '../season';
import { formatMinutes, formatSeasonDeviation } from '../season-text';

const STYLE_BY_STANDING: Record<Standing, { barClass: string; color: ColorToken }> = {
  behind: { barClass: 'bg-accent', color: 'warning' },
  onTarget: { barClass: 'bg-success', color: 'success' },
  ahead: { barClass: 'bg-brand-fill', color: 'brand' },
};

type DeviationBarProps = { deviationSec: number; scaleSec: number };

/** Extends left of the centre line for a negative deviationSec and right for a positive one. */
function DeviationBar({ deviationSec, scaleSec }: DeviationBarProps): ReactElement {
  const { barClass } = STYLE_BY_STANDING[getStanding(deviationSec)];
  const sideClass = deviationSec < 0 ? 'right-1/2 rounded-l-[5px]' : 'left-1/2 rounded-r-[5px]';
  return (
    <View className="h-3.5 justify-center rounded-[5px] bg-muted">
      <View
        className={`absolute h-full ${sideClass} ${barClass}`}
        style={{ width: `${(50 * Math.abs(deviationSec)) / scaleSec}%` }}
      />
      <View className="h-5 w-0.5 shrink-0 self-center rounded-full bg-outline" />
    </View>
  );
}

type Props = {
  totals: SeasonTotals;
  scaleSec: number;
  shirtVariant: ShirtVariant;
  isSelected: boolean;
  onPress: () => void;
};

export function SeasonRow({
  totals: { player, gameCount, playedSec, deviationSec },
  scaleSec,
  shirtVariant,
  isSelected,
  onPress,
}: Props): ReactElement {
  const gamesText = formatCount(gameCount, 'game');
  const minutesText = formatMinutes(playedSec);
  return (
    <Pressable
      role="button"
      aria-label={`${player.name}, ${gamesText}, ${minutesText}, ${formatSeasonDeviation(deviationSec)}`}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-2 active:opacity-60"
    >
      {isSelected && <View className="absolute bottom-0 left-0 top-0 w-1 bg-accent" />}
      <Shirt player={player} variant={shirtVariant} />
      <View className="flex-1">
        <AppText variant="label">{player.name}</AppText>
        <AppText variant="caption" color="secondary">
          {gameCount === 0 ? 'No games yet' : `${gamesText} · ${minutesText}`}
        </AppText>
      </View>
      <View className="w-[34%] gap-1 pb-1">
        <Numeral
          size={19}
          color={STYLE_BY_STANDING[getStanding(deviationSec)].color}
          className="text-center"
        >
          {formatDeviation(deviationSec)}
        </Numeral>
        <DeviationBar deviationSec={deviationSec} scaleSec={scaleSec} />
      </View>
    </Pressable>
  );
}

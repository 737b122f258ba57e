import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STYLE_BY_SIDE } from '@/components/plan';
import { createChartStint, StintBar } from '@/components/stint-chart';
import { AppText, Icon, Numeral } from '@/components/ui';
import { getGameLengthSec, isPlayOver, type LineupPlayer, type PlayerGameStat } from '@/game-state';
import { formatDuration } from '@/lib';

import { formatNextChange } from '../../text/player-text';
import type { LiveGame } from '../../use-live-game';

const STINT_LABEL_BY_POSITION: Record<LineupPlayer['position'], string> = {
  field: 'This stint',
  bench: 'Resting',
  unavailable: 'Out for',
};

const NO_CHANGE_STYLE = { icon: 'time', color: 'secondary' } as const;

function Figure({ label, valueSec }: { label: string; valueSec: number }): ReactElement {
  const value = formatDuration(valueSec);
  return (
    <View accessible aria-label={`${label} ${value}`} className="grow items-center">
      <Numeral size={26}>{value}</Numeral>
      <AppText variant="footnote" color="secondary">
        {label}
      </AppText>
    </View>
  );
}

type Props = LiveGame & { stat: PlayerGameStat };

export function PlayerFigures({ game, nowMs, stat }: Props): ReactElement {
  const { player, nextChange } = stat;
  const { icon, color } = nextChange ? STYLE_BY_SIDE[nextChange.direction] : NO_CHANGE_STYLE;
  const stints = [
    ...stat.stints.map(createChartStint),
    ...stat.projectedStints.map((stint) => ({ ...createChartStint(stint), isProjected: true })),
  ];

  return (
    <View className="gap-3 rounded-card bg-muted p-3.5">
      <View className="flex-row flex-wrap gap-x-2">
        <Figure label={STINT_LABEL_BY_POSITION[player.position]} valueSec={stat.positionSec} />
        <Figure label="Played" valueSec={stat.playedSec} />
        <Figure label="Ends on" valueSec={stat.projectedSec} />
        <Figure label="Target" valueSec={stat.targetSec} />
      </View>
      <StintBar stints={stints} lengthSec={getGameLengthSec(game)} trackClassName="h-3.5 bg-card" />
      {player.position !== 'unavailable' && !isPlayOver(game) && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name={icon} size={16} color={color} />
          <AppText variant="strong" color={color} className="shrink">
            {formatNextChange(game, stat, nowMs)}
          </AppText>
        </View>
      )}
    </View>
  );
}

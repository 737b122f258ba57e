import { memo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import {
  formatGameTime,
  type Game,
  getBreakLabelAt,
  getClockReading,
  getPeriodLabel,
  getRotationNumber,
  getRotationPairs,
  hasPeriodInTime,
  type Rotation,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { PairColumns, PairLines, PairTable } from './PairLayouts';
import { getRotationStatus, type RotationStatus, type RotationTiming } from './rotation-status';
import { TIME_COLUMN_WIDTH, type PairLayout } from './use-pair-layout';
import { formatPair } from '../../player-names';
import { AppText, Icon, Numeral } from '../../ui';

type ContentProps = { game: Game; rotation: Rotation; status: RotationStatus; layout: PairLayout };

function getAccessibilityLabel({ game, rotation, status }: ContentProps): string {
  const timeText = formatGameTime(game, rotation.dueSec);
  const statusText = status.spokenLabel ? `, ${status.spokenLabel}` : '';
  const pairsText = getRotationPairs(game, rotation).map(formatPair).join(', ');
  return `Rotation ${getRotationNumber(game, rotation)} at ${timeText}${statusText}: ${pairsText}`;
}

function TimeLabels({ game, rotation, status }: ContentProps): ReactElement {
  const { periodIndex, clockSec } = getClockReading(game, rotation.dueSec);
  const breakLabel = getBreakLabelAt(game, rotation.dueSec);
  return (
    <>
      <Numeral size={24} color={rotation.status === 'planned' ? 'primary' : 'secondary'}>
        {breakLabel && game.config.countDown ? 'Break' : formatDuration(clockSec)}
      </Numeral>
      {(breakLabel !== undefined || hasPeriodInTime(game.config)) && (
        <AppText variant="badge" color={breakLabel ? 'warning' : 'secondary'}>
          {breakLabel ?? getPeriodLabel(game.config, periodIndex)}
        </AppText>
      )}
      {status.label !== undefined && (
        <AppText variant="badge" color={status.color}>
          {status.label}
        </AppText>
      )}
    </>
  );
}

function CompactContent(props: ContentProps): ReactElement {
  const { game, rotation, status, layout } = props;
  const Pairs = layout === 'columns' ? PairColumns : PairLines;
  const { fontScale } = useWindowDimensions();
  return (
    <View className="min-h-14 flex-row items-center gap-1.5 py-1.5">
      <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
        <TimeLabels {...props} />
      </View>
      <Pairs game={game} rotation={rotation} />
      <Icon name={status.icon} color={status.color} />
    </View>
  );
}

function TableContent(props: ContentProps): ReactElement {
  const { game, rotation, status } = props;
  return (
    <View className="pb-3.5">
      <View className="min-h-11 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
          <TimeLabels {...props} />
        </View>
        <Icon name={status.icon} color={status.color} />
      </View>
      <PairTable game={game} rotation={rotation} />
    </View>
  );
}

type Props = {
  game: Game;
  rotation: Rotation;
  timing: RotationTiming;
  layout: PairLayout;
  onEdit: (rotation: Rotation) => void;
};

export const RotationRow = memo(function RotationRow({
  game,
  rotation,
  timing,
  layout,
  onEdit,
}: Props): ReactElement {
  const contentProps = { game, rotation, layout, status: getRotationStatus(rotation, timing) };
  const Content = layout === 'table' ? TableContent : CompactContent;
  const isEditable = rotation.status === 'planned';
  const surfaceClass = getBreakLabelAt(game, rotation.dueSec) ? 'bg-warning-tint' : 'bg-card';

  return (
    <Pressable
      role={isEditable ? 'button' : undefined}
      aria-label={getAccessibilityLabel(contentProps)}
      disabled={!isEditable}
      onPress={() => onEdit(rotation)}
      className={`px-3.5 active:bg-muted ${surfaceClass}`}
    >
      {timing === 'next' && <View className="absolute bottom-0 left-0 top-0 w-1 bg-brand-fill" />}
      <Content {...contentProps} />
    </Pressable>
  );
});

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatPairs } from '@/alert';
import { AppText, Button, Icon, type IconName, Numeral } from '@/components/ui';
import { isCatchUpNeeded, type RotationPhase } from '@/game-state';
import type { ColorToken } from '@/theme';

import { PulsingOutline } from './PulsingOutline';
import { RotationPairs } from './RotationPairs';
import type { DisplayedRotation } from '../../displayed-rotation';
import { openRotationSheet, recordRotationOnTime, skipNextRotation } from '../../game-commands';
import { useLayoutMetrics } from '../../layout-metrics';
import {
  formatCountdown,
  formatRotationPosition,
  formatRotationTitle,
} from '../../text/rotation-text';
import type { GameController } from '../../use-game-controller';

type PhaseStyle = {
  cardClass: string;
  color: ColorToken;
  captionColor: ColorToken;
  icon?: IconName;
};

const GOLD_STYLE: PhaseStyle = {
  cardClass: 'border-accent bg-accent',
  color: 'on-accent',
  captionColor: 'on-accent',
};

const STYLE_BY_PHASE: Record<RotationPhase, PhaseStyle> = {
  upcoming: { cardClass: 'border-border bg-card', color: 'primary', captionColor: 'secondary' },
  warning: { ...GOLD_STYLE, icon: 'volume-high' },
  due: { ...GOLD_STYLE, icon: 'swap-vertical' },
  overdue: { cardClass: 'border-danger bg-card', color: 'danger', captionColor: 'secondary' },
};

type Props = { controller: GameController; displayed: DisplayedRotation };

export function NextRotationCard({ controller, displayed }: Props): ReactElement {
  const { game, nowMs } = controller;
  const { sizeClass } = useLayoutMetrics();
  const { rotation, phase, isAutoCompleted } = displayed;
  const { cardClass, color, captionColor, icon } = STYLE_BY_PHASE[phase];
  const title = formatRotationTitle(game, displayed);
  const countdown = formatCountdown(displayed);
  const position = formatRotationPosition(game, displayed);
  const isPulsing = game.state === 'running' && (phase === 'warning' || phase === 'due');

  return (
    <View>
      {isPulsing && <PulsingOutline />}
      <View testID={`rotation-card-${phase}`} className={`rounded-card border ${cardClass}`}>
        <Pressable
          role="button"
          aria-label={`${title}, ${countdown}. ${position}. ${formatPairs(game, rotation)}`}
          accessibilityHint="Change or skip these subs"
          disabled={isAutoCompleted}
          onPress={() => openRotationSheet(controller, displayed)}
          className="px-3 pb-3 pt-1.5 active:opacity-70"
        >
          <View className="mb-1 flex-row items-center gap-2 px-1">
            {icon && <Icon name={icon} size={24} color={color} />}
            <View className="flex-1">
              <AppText variant="heading" color={color} numberOfLines={1}>
                {title}
              </AppText>
              <AppText variant="caption" color={captionColor} numberOfLines={2}>
                {position}
              </AppText>
            </View>
            <Numeral size={sizeClass === 'large' ? 60 : 44} color={color}>
              {countdown}
            </Numeral>
          </View>
          <RotationPairs game={game} rotation={rotation} isEditable={!isAutoCompleted} />
        </Pressable>
        {phase === 'overdue' && !isCatchUpNeeded(game, nowMs) && (
          <View className="-mt-1 flex-row gap-2 px-3 pb-3">
            <Button
              label="It happened on time"
              variant="secondary"
              size="small"
              onPress={() => recordRotationOnTime(controller, displayed)}
              className="flex-1"
            />
            <Button
              label="Skip"
              variant="secondary"
              size="small"
              onPress={() => skipNextRotation(controller, displayed)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

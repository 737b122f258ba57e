import { memo, type ComponentProps, type ReactElement } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';

import { getShirtVariant } from '@/components/shirt-variant';
import { AppText, Divider, Pill, Shirt } from '@/components/ui';

import { DraggableRow, LONG_PRESS_MS } from './DraggableRow';
import type { DragContext } from '../../drag/drag-gesture';
import { getMoveActions } from '../../lineup/accessibility-actions';
import { TITLE_BY_POSITION } from '../../lineup/labels';
import type { DraftPlayer, LineupSlot, Position } from '../../lineup/lineup';

type Badge = ComponentProps<typeof Pill>;

const BADGES = {
  toBench: { label: 'To bench', tone: 'danger', icon: 'arrow-down' },
  toField: { label: 'To field', tone: 'success', icon: 'arrow-up' },
  staysOn: { label: 'Stays on', tone: 'warning', icon: 'lock-closed' },
  notInPlan: { label: 'Not in plan', tone: 'neutral', icon: 'lock-closed' },
  plannedKeeper: { label: '2nd half', tone: 'warning', icon: 'hand-left' },
} satisfies Record<string, Badge>;

type Props = LineupSlot & {
  player: DraftPlayer;
  /** The player's position if the drag in progress is completed. */
  resultingPosition: Position;
  top: number;
  hasDivider: boolean;
  isLifted: boolean;
  isPlannedKeeper: boolean;
  dragContext: DragContext;
  onMove: (player: DraftPlayer, target: LineupSlot) => void;
  onPress: (player: DraftPlayer) => void;
};

function getBadge(props: Props): Badge | undefined {
  const { player, position, resultingPosition, isLifted, isPlannedKeeper } = props;
  const isOnField = resultingPosition === 'field';
  const isDisplaced = resultingPosition !== position && !isLifted;
  if (isDisplaced) return isOnField ? BADGES.toField : BADGES.toBench;
  if (player.nonRotating) return isOnField ? BADGES.staysOn : BADGES.notInPlan;
  return isPlannedKeeper ? BADGES.plannedKeeper : undefined;
}

export const LineupRow = memo(function LineupRow(props: Props): ReactElement {
  const { player, position, index, resultingPosition, top, isLifted, dragContext } = props;
  const badge = getBadge(props);
  const moveActions = getMoveActions(player, { position, index }, dragContext.rowCounts[position]);

  function runMoveAction(event: AccessibilityActionEvent): void {
    const action = moveActions.find(({ name }) => name === event.nativeEvent.actionName);
    if (action) props.onMove(player, action.target);
  }

  return (
    <DraggableRow
      id={player.id}
      position={position}
      index={index}
      top={top}
      isLifted={isLifted}
      dragContext={dragContext}
    >
      {props.hasDivider && !isLifted && (
        <View className="absolute inset-x-0 top-0">
          <Divider />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={[player.name, TITLE_BY_POSITION[position], badge?.label]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runMoveAction}
        onPress={() => props.onPress(player)}
        // A long press starts a drag. Handling it keeps its release from counting as a tap.
        onLongPress={() => undefined}
        delayLongPress={LONG_PRESS_MS}
        className="flex-1 flex-row items-center gap-3 pl-3.5 active:opacity-60"
      >
        <Shirt
          player={player}
          variant={getShirtVariant({ ...player, position: resultingPosition })}
        />
        <AppText
          variant="label"
          color={resultingPosition === 'unavailable' ? 'secondary' : 'primary'}
          numberOfLines={1}
          ellipsizeMode="middle"
          className="flex-1"
        >
          {player.name}
        </AppText>
        {badge && <Pill {...badge} />}
      </Pressable>
    </DraggableRow>
  );
});

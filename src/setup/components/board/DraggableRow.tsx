import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { useThemeColors } from '@/theme';

import { LAYOUT_TIMING, ROW_HEIGHT } from '../../drag/board-layout';
import { createDragGesture, type DragContext } from '../../drag/drag-gesture';
import type { LineupSlot } from '../../lineup/lineup';

export const LONG_PRESS_MS = 300;
const LIFT_SCALE = 1.03;
const LIFT_ROTATION = '-1.2deg';

type Props = LineupSlot & {
  id: string;
  top: number;
  isLifted: boolean;
  dragContext: DragContext;
  children: ReactNode;
};

/** The handle drags at once. The rest of the row scrolls the list, and drags after a long press. */
export function DraggableRow({
  id,
  position,
  index,
  top,
  isLifted,
  dragContext,
  children,
}: Props): ReactElement {
  const colors = useThemeColors();
  const isTilted = !useReducedMotion() && isLifted;

  const gestures = useMemo(() => {
    const source = { position, index };
    return {
      handle: createDragGesture(dragContext, source).minDistance(0).withTestId(`drag-handle-${id}`),
      row: createDragGesture(dragContext, source).activateAfterLongPress(LONG_PRESS_MS),
    };
  }, [dragContext, id, index, position]);

  // Only the lifted row captures the shared value, so the other rows do no work on each frame.
  const liftedTop = isLifted ? dragContext.liftedTop : undefined;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: liftedTop ? liftedTop.get() : withTiming(top, LAYOUT_TIMING) },
      { scale: withTiming(isTilted ? LIFT_SCALE : 1, LAYOUT_TIMING) },
      { rotate: withTiming(isTilted ? LIFT_ROTATION : '0deg', LAYOUT_TIMING) },
    ],
  }));

  return (
    <GestureDetector gesture={gestures.row}>
      <Animated.View style={[styles.row, { zIndex: isLifted ? 2 : 1 }, positionStyle]}>
        {isLifted && (
          <View
            className="absolute inset-0 rounded-tile border border-outline bg-card"
            style={{ boxShadow: `0 12px 24px -10px ${colors.scrim}` }}
          />
        )}
        {children}
        <GestureDetector gesture={gestures.handle}>
          <View
            aria-hidden
            collapsable={false}
            testID={`drag-handle-${id}`}
            className="w-[52px] items-center justify-center"
          >
            <Icon name="reorder-two" size={22} color={isLifted ? 'brand' : 'secondary'} />
          </View>
        </GestureDetector>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
  },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText, SectionHeader } from '@/components/ui';

import { HEADER_HEIGHT, LAYOUT_TIMING, type SectionFrame } from '../../drag/board-layout';
import { TITLE_BY_POSITION } from '../../lineup/labels';
import type { Position } from '../../lineup/lineup';

const EMPTY_TEXT_BY_POSITION: Record<Position, string> = {
  field: 'Drag your starting players here',
  bench: 'Nobody on the bench',
  unavailable: 'Tap a player who isn’t here today',
};

type Props = SectionFrame & {
  position: Position;
  countText: string;
  isEmpty: boolean;
  isDropTarget: boolean;
};

function getCardClass(isEmpty: boolean, isDropTarget: boolean): string {
  if (isEmpty) return 'border border-dashed border-outline bg-background';
  return `border-solid bg-card ${isDropTarget ? 'border-2 border-brand' : 'border border-border'}`;
}

/** The header of a list and the card behind its rows. */
export const LineupSection = memo(function LineupSection({
  position,
  countText,
  top,
  height,
  isEmpty,
  isDropTarget,
}: Props): ReactElement {
  const frameStyle = useAnimatedStyle(() => ({
    height: withTiming(HEADER_HEIGHT + height, LAYOUT_TIMING),
    transform: [{ translateY: withTiming(top - HEADER_HEIGHT, LAYOUT_TIMING) }],
  }));

  return (
    <Animated.View style={[styles.section, frameStyle]}>
      <View className="justify-end" style={{ height: HEADER_HEIGHT }}>
        <SectionHeader
          title={TITLE_BY_POSITION[position]}
          detail={isEmpty ? undefined : countText}
        />
      </View>
      <View
        className={`flex-1 justify-center rounded-card px-2 ${getCardClass(isEmpty, isDropTarget)}`}
      >
        {isEmpty && (
          <AppText variant="caption" color="secondary" numberOfLines={1} className="text-center">
            {EMPTY_TEXT_BY_POSITION[position]}
          </AppText>
        )}
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  section: { position: 'absolute', left: 0, right: 0, top: 0 },
});

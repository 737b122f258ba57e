import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { CONTENT_COLUMN_CLASS } from '@/components/ui';

import { LineupBoard } from './LineupBoard';
import { BOARD_BOTTOM_MARGIN } from '../../drag/drag-gesture';
import type { DraftPlayer, StartingLineup } from '../../lineup/lineup';

type Props = {
  lineup: StartingLineup;
  onChange: (lineup: StartingLineup) => void;
  onSelectPlayer: (player: DraftPlayer) => void;
  header: ReactNode;
  footer: ReactNode;
};

/** The scroll view around LineupBoard, whose position it tracks on the UI thread for dragging. */
export function LineupList({ header, footer, ...boardProps }: Props): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const height = useSharedValue(useWindowDimensions().height);
  const boardTop = useSharedValue(0);
  const viewport = useMemo(
    () => ({ scrollRef, scrollY, height, boardTop }),
    [scrollRef, scrollY, height, boardTop],
  );
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={{ paddingBottom: BOARD_BOTTOM_MARGIN }}
      onLayout={(event) => height.set(event.nativeEvent.layout.height)}
      onScroll={handleScroll}
    >
      <View className={CONTENT_COLUMN_CLASS}>
        <View onLayout={(event) => boardTop.set(event.nativeEvent.layout.height)}>{header}</View>
        <LineupBoard {...boardProps} viewport={viewport} />
        {footer}
      </View>
    </Animated.ScrollView>
  );
}

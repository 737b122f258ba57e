import { useWindowDimensions } from 'react-native';

/** These two repeat CONTENT_COLUMN_CLASS, for sizes that must be known before layout. */
const MAX_COLUMN_WIDTH = 640;
const COLUMN_MARGIN = 20;
/** Below this height, the clock and the next rotation shrink so that both fit without scrolling. */
const MIN_REGULAR_HEIGHT = 740;

type LayoutMetrics = { contentWidth: number; isCompact: boolean; fontScale: number };

export function useLayoutMetrics(): LayoutMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    contentWidth: Math.min(width, MAX_COLUMN_WIDTH) - 2 * COLUMN_MARGIN,
    isCompact: height < MIN_REGULAR_HEIGHT,
    fontScale,
  };
}

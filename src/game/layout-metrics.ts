import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/components/use-content-dimensions';

/** The padding of CONTENT_COLUMN_CLASS, for sizes that must be known before layout. */
const COLUMN_MARGIN = 20;
/** Below this height, the clock and the next rotation shrink so that both fit without scrolling. */
const MIN_REGULAR_HEIGHT = 740;
const MIN_LARGE_HEIGHT = 1000;

/** A small phone, a regular phone or a tablet in portrait orientation. */
export type SizeClass = 'compact' | 'regular' | 'large';

export type LayoutMetrics = { contentWidth: number; sizeClass: SizeClass; fontScale: number };

function getSizeClass(width: number, height: number): SizeClass {
  if (height < MIN_REGULAR_HEIGHT) return 'compact';
  return height >= MIN_LARGE_HEIGHT && width >= MAX_CONTENT_WIDTH ? 'large' : 'regular';
}

export function useLayoutMetrics(): LayoutMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * COLUMN_MARGIN,
    sizeClass: getSizeClass(width, height),
    fontScale,
  };
}

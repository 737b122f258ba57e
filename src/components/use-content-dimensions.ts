import { useWindowDimensions } from 'react-native';

/** The width of the max-w-content class. */
export const MAX_CONTENT_WIDTH = 640;

/** width is that of the content column, including the screen margins. */
export function useContentDimensions(): { width: number; fontScale: number } {
  const { width, fontScale } = useWindowDimensions();
  return { width: Math.min(width, MAX_CONTENT_WIDTH), fontScale };
}

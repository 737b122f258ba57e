import { useWindowDimensions } from 'react-native';

const LARGE_PHONE_HEIGHT = 920;

/** Returns the vertical margin with which a hero absorbs the extra height of a tablet. */
export function useHeroMargin(): number {
  const { height } = useWindowDimensions();
  return Math.max(0, height - LARGE_PHONE_HEIGHT) / 2;
}

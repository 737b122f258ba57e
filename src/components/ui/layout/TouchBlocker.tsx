import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_WINDOW_MS = 300;

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap cannot reach a
 * control that has just appeared under the finger. Render it last; a new key restarts it.
 */
export function TouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isBlocking) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LogoMark } from '@/components/ui';
import { FONT_ASSETS } from '@/theme';

import { loadStores } from '../load-stores';

void SplashScreen.preventAutoHideAsync();

type Props = { children: ReactNode };

/** Repeats the native splash screen until the fonts and the stored data are loaded. */
export function StartupGate({ children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStores().then(() => setAreStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (isReady) return children;
  return (
    <View testID="splash" className="flex-1 items-center justify-center bg-scoreboard-start">
      <LogoMark size={112} />
    </View>
  );
}

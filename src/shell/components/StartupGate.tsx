import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LogoMark } from '@/components/ui';
import { dismissReadFaults, useStorageStatus } from '@/storage';
import { FONT_ASSETS } from '@/theme';

import { loadStores } from '../load-stores';
import { UnreadableDataView } from './UnreadableDataView';

void SplashScreen.preventAutoHideAsync();

type LoadStatus = 'loading' | 'faulted' | 'loaded';

async function loadStoredData(): Promise<LoadStatus> {
  await loadStores();
  return useStorageStatus.getState().readFaults.length > 0 ? 'faulted' : 'loaded';
}

type Props = { children: ReactNode };

/** Repeats the native splash screen until the fonts and the stored data are loaded. */
export function StartupGate({ children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStoredData().then(setLoadStatus);
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (isReady && loadStatus === 'faulted') {
    return (
      <UnreadableDataView
        onRetry={() => void loadStoredData().then(setLoadStatus)}
        onContinue={() => {
          dismissReadFaults();
          setLoadStatus('loaded');
        }}
      />
    );
  }
  if (isReady) return children;
  return (
    <View testID="splash" className="flex-1 items-center justify-center bg-scoreboard-start">
      <LogoMark size={112} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui';
import { ServicesContext, type Services } from '@/services';
import { AppEffects, AppTheme, StartupGate, StorageBanner } from '@/shell';

import { RootStack } from './RootStack';

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppTheme>
              <StartupGate>
                <AppEffects />
                <StorageBanner>
                  <RootStack />
                  <ToastHost />
                </StorageBanner>
              </StartupGate>
            </AppTheme>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

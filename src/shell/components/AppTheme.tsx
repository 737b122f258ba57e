import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '@/preferences';
import { ThemeProvider } from '@/theme';

type Props = { children: ReactNode };

/** Applies the appearance setting to the app and to system views such as the keyboard. */
export function AppTheme({ children }: Props): ReactElement {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <ThemeProvider colorScheme={appearance === 'system' ? systemColorScheme : appearance}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}

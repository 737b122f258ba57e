import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { BenchDisplayScreen, GamePlanScreen, GameScreen, SummaryScreen } from '@/game';
import { SavedGameScreen } from '@/history';
import type { RootStackParamList } from '@/navigation';
import { PrivacyScreen, SettingsScreen, TermsScreen } from '@/settings';
import { GameSetupScreen, LineupScreen, PlanScreen } from '@/setup';
import {
  getActiveGameStackState,
  KeeperTextProvider,
  navigationRef,
  ScreenErrorBoundary,
} from '@/shell';
import { PaywallScreen } from '@/subscription';
import { NewTeamScreen, PasteRosterScreen } from '@/team';
import { TeamScreen, TeamsScreen } from '@/team-list';
import { useThemeColorScheme } from '@/theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME_BY_COLOR_SCHEME = { light: DefaultTheme, dark: DarkTheme };

/** By default iOS 26 goes back after a swipe anywhere, which a hurried tap or a drag can start. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootStack(): ReactElement {
  const colorScheme = useThemeColorScheme();
  const [initialState] = useState(getActiveGameStackState);
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={THEME_BY_COLOR_SCHEME[colorScheme]}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenErrorBoundary>
            <KeeperTextProvider params={route.params}>{children}</KeeperTextProvider>
          </ScreenErrorBoundary>
        )}
      >
        <Stack.Screen name="Teams" component={TeamsScreen} />
        <Stack.Screen name="NewTeam" component={NewTeamScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="PasteRoster" component={PasteRosterScreen} />
        <Stack.Screen name="SavedGame" component={SavedGameScreen} />
        <Stack.Screen name="GameSetup" component={GameSetupScreen} />
        <Stack.Screen name="Lineup" component={LineupScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Game" component={GameScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="GamePlan" component={GamePlanScreen} />
        <Stack.Screen
          name="BenchDisplay"
          component={BenchDisplayScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

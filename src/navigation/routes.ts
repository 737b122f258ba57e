import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PaywallTrigger =
  'teamLimit' | 'playerLimit' | 'gameSizeLimit' | 'readOnlyTeam' | 'settings';

export type RootStackParamList = {
  Teams: undefined;
  NewTeam: undefined;
  Team: { teamId: string };
  PasteRoster: { teamId: string };
  SavedGame: { teamId: string; gameId: string };
  GameSetup: { teamId: string };
  Lineup: { teamId: string };
  Plan: { teamId: string };
  Game: undefined;
  GamePlan: undefined;
  BenchDisplay: undefined;
  Summary: undefined;
  Paywall: { trigger: PaywallTrigger };
  Settings: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type { PaywallTrigger, RootStackParamList, ScreenProps } from './routes';
export { useAppNavigation } from './use-app-navigation';

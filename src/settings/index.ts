export { SettingsScreen } from './components/SettingsScreen';
export { PrivacyScreen, TermsScreen } from './legal';

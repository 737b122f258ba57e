export { PrivacyScreen, TermsScreen } from './components/LegalScreens';

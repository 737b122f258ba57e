export { LegalLinks } from './components/LegalLinks';
export { PaywallScreen } from './components/PaywallScreen';
export { SubscriptionCard } from './components/SubscriptionCard';
export { SubscriptionRows } from './components/SubscriptionRows';
export { getIsPro, NO_ENTITLEMENT, useEntitlementStore, useIsPro } from './entitlement-store';
export {
  checkAddPlayers,
  checkAddTeam,
  checkEditTeam,
  checkPlanGame,
  FREE_PLAYER_LIMIT,
  type LimitContext,
  type LimitResult,
} from './limits';
export { FREE_GAME_LIMIT_TEXT } from './paywall-text';
export { isProProduct, PRODUCT_IDS } from './products';
export { STORE_NAME } from './store-messages';
export { useEntitlementSync } from './use-entitlement-sync';
export { useLimitGuard } from './use-limit-guard';

import type { PaywallTrigger } from '@/navigation';

import { FREE_PLAYER_LIMIT } from './limits';
import type { BillingPeriod, Offer } from './products';

const FREE_PLAN_SUMMARY = `The free plan covers one team of ${FREE_PLAYER_LIMIT} players.`;
export const FREE_GAME_LIMIT_TEXT = `Free games take up to ${FREE_PLAYER_LIMIT} players`;

export const TEXT_BY_TRIGGER: Record<PaywallTrigger, { headline: string; reason: string }> = {
  playerLimit: { headline: 'Room for the whole squad', reason: FREE_PLAN_SUMMARY },
  teamLimit: { headline: 'Bring all your teams', reason: FREE_PLAN_SUMMARY },
  gameSizeLimit: {
    headline: 'Give everyone a game',
    reason: `${FREE_GAME_LIMIT_TEXT}.`,
  },
  readOnlyTeam: {
    headline: 'Unlock this team',
    reason: 'Nothing is lost. The free plan covers your first team, and Pro opens the rest.',
  },
  settings: { headline: 'Every team, every player', reason: FREE_PLAN_SUMMARY },
};

type PeriodText = { name: string; billingNote: string; priceUnit: string };

export const TEXT_BY_PERIOD: Record<BillingPeriod, PeriodText> = {
  annual: { name: 'Annual', billingNote: 'Billed once a year', priceUnit: 'a year' },
  monthly: { name: 'Monthly', billingNote: 'Billed every month', priceUnit: 'a month' },
};

/** Returns "$14.99 a year". */
export function formatOfferPrice({ product, period }: Offer): string {
  return `${product.displayPrice} ${TEXT_BY_PERIOD[period].priceUnit}`;
}

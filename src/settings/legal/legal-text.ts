import type { IconName } from '@/components/ui';
import { FREE_PLAYER_LIMIT, STORE_NAME } from '@/subscription';

type LegalSection = { icon: IconName; heading: string; body: string };

export type LegalDocument = { title: string; summary: LegalSection; sections: LegalSection[] };

export const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary: {
    icon: 'document-text',
    heading: 'Free to use, Pro if you need it',
    body: 'Cancel Pro whenever you like. Your teams are kept either way.',
  },
  sections: [
    {
      icon: 'shirt-outline',
      heading: 'The free plan',
      body: `You can use Evenbench without subscribing, for one team of up to ${FREE_PLAYER_LIMIT} players and the demo team. Evenbench Pro lifts the limits on teams and players. Every other feature is in both plans.`,
    },
    {
      icon: 'card-outline',
      heading: 'Paying for Pro',
      body: `Pro is a monthly or annual subscription, sold through ${STORE_NAME} at the price shown before you confirm. It renews automatically for the same period, and your store account is charged each time, until you cancel.`,
    },
    {
      icon: 'close-circle-outline',
      heading: 'Cancelling and refunds',
      body: `Open Settings and tap Manage subscription, at least 24 hours before the next renewal. You keep Pro until the end of the period you paid for. Deleting the app doesn’t cancel it. Ask for a refund through ${STORE_NAME}.`,
    },
    {
      icon: 'lock-open-outline',
      heading: 'When Pro ends',
      body: `Nothing is deleted, and a game in progress carries on. Your oldest team keeps all its players and can play with up to ${FREE_PLAYER_LIMIT} of them in a game. You can view or delete your other teams, and subscribing again unlocks them.`,
    },
    {
      icon: 'stopwatch-outline',
      heading: 'On game day',
      body: 'Evenbench suggests the subs and you make the call. The official clock, your competition’s rules and your players’ safety come first. Your phone can delay or silence a warning, for example during a call or in Do Not Disturb.',
    },
    {
      icon: 'reader-outline',
      heading: 'Your rights',
      body: `The standard terms for apps from ${STORE_NAME} also apply. Nothing here takes away your rights under the consumer law where you live.`,
    },
  ],
};

export const PRIVACY: LegalDocument = {
  title: 'Privacy policy',
  summary: {
    icon: 'shield-checkmark',
    heading: 'Your teams stay with you',
    body: 'Evenbench has no account, no server, no ads and no tracking.',
  },
  sections: [
    {
      icon: 'phone-portrait-outline',
      heading: 'What is saved',
      body: 'Your teams, players’ names and shirt numbers, games, settings and subscription status are saved on this phone. None of it is sent to us.',
    },
    {
      icon: 'cloud-outline',
      heading: 'Backups',
      body: 'If your phone’s own backup is switched on, it includes what Evenbench has saved. You control that in your phone’s settings.',
    },
    {
      icon: 'card-outline',
      heading: 'Purchases',
      body: `Evenbench asks ${STORE_NAME} for prices and whether you have Pro. The store takes the payment under its own privacy policy and gives us sales reports. The app never sees your card details.`,
    },
    {
      icon: 'notifications-outline',
      heading: 'Warnings',
      body: 'Warnings are scheduled on this phone and can show players’ names on the lock screen. Spoken names go to your phone’s speech service, which may use an online voice. You can switch spoken names off in Settings.',
    },
    {
      icon: 'share-outline',
      heading: 'Sharing',
      body: 'A plan or summary that you share includes players’ names, and goes only to the app you choose. For children, a first name or nickname is all Evenbench needs.',
    },
    {
      icon: 'trash-outline',
      heading: 'Deleting',
      body: 'A deleted player stays in the team’s past games. Deleting a team removes its players and history. Deleting the app removes everything from this phone, but not from earlier backups.',
    },
  ],
};

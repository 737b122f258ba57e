import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, Icon, Numeral, Pill } from '@/components/ui';

import { formatOfferPrice, TEXT_BY_PERIOD } from '../paywall-text';
import type { Offer } from '../products';

const CARD_CLASS =
  'min-h-[74px] flex-row items-center gap-3 rounded-card border-2 bg-card px-4 py-2';

type Props = { offer: Offer; isSelected: boolean; disabled: boolean; onPress: () => void };

export function OfferCard({ offer, isSelected, disabled, onPress }: Props): ReactElement {
  const { name, billingNote } = TEXT_BY_PERIOD[offer.period];
  const savingLabel =
    offer.savingPercent === undefined ? undefined : `Save ${offer.savingPercent}%`;
  const borderClass = isSelected ? 'border-brand' : 'border-border';
  const stateClass = disabled && !isSelected ? 'opacity-40' : '';
  return (
    <Pressable
      role="radio"
      aria-label={[name, formatOfferPrice(offer), savingLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${CARD_CLASS} active:opacity-70 ${borderClass} ${stateClass}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'brand' : 'secondary'}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="heading">{name}</AppText>
          {savingLabel !== undefined && <Pill label={savingLabel} tone="success" />}
        </View>
        <AppText variant="caption" color="secondary">
          {billingNote}
        </AppText>
      </View>
      <Numeral size={28} className="max-w-[50%] text-right">
        {offer.product.displayPrice}
      </Numeral>
    </Pressable>
  );
}

export function OfferCardSkeleton(): ReactElement {
  return (
    <View className={`${CARD_CLASS} border-border`}>
      <View className="h-6 w-6 rounded-full bg-muted" />
      <View className="flex-1 gap-2">
        <View className="h-4 w-20 rounded-full bg-muted" />
        <View className="h-3 w-28 rounded-full bg-muted" />
      </View>
      <View className="h-7 w-16 rounded-lg bg-muted" />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';

const BENEFITS = ['Unlimited players', 'Unlimited teams', 'Every future improvement'];

export function BenefitList(): ReactElement {
  return (
    <View className="gap-2.5 px-1">
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="min-h-[26px] flex-row items-center gap-2.5">
          <Icon name="checkmark-circle" size={24} color="success" />
          <AppText variant="label" className="flex-1">
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

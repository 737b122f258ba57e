import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Card, Icon, Numeral } from '@/components/ui';

import type { IdleStatus } from '../idle-status';

export function StatusCard({ icon, title, message, countdown }: IdleStatus): ReactElement {
  return (
    <Card>
      <View accessible className="min-h-[72px] flex-row items-center gap-3 px-4 py-2">
        <View className="h-11 w-11 items-center justify-center rounded-tile bg-muted">
          <Icon name={icon} size={22} color="brand" />
        </View>
        <View className="flex-1">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {message}
          </AppText>
        </View>
        {countdown !== undefined && <Numeral size={44}>{countdown}</Numeral>}
      </View>
    </Card>
  );
}

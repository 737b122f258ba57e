import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartStint } from './types';

const CLASS_BY_STINT_TYPE: Record<ChartStint['type'], string> = {
  field: 'bg-brand-fill',
  goal: 'bg-accent',
  projected: 'bg-brand-fill opacity-40',
};

type Props = { stints: readonly ChartStint[]; lengthSec: number; trackClassName?: string };

export function StintBar({
  stints,
  lengthSec,
  trackClassName = 'h-3.5 bg-muted',
}: Props): ReactElement {
  const visibleStints = stints.filter((stint) => stint.endSec > stint.startSec);
  return (
    <View className={`overflow-hidden rounded-[5px] ${trackClassName}`}>
      {visibleStints.map(({ startSec, endSec, type }) => (
        <View
          key={startSec}
          className={`absolute h-full min-w-0.5 rounded-[5px] ${CLASS_BY_STINT_TYPE[type]}`}
          style={{
            left: `${(100 * startSec) / lengthSec}%`,
            width: `${(100 * (endSec - startSec)) / lengthSec}%`,
          }}
        />
      ))}
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, ListCard, Pill, SectionHeader, TextButton } from '@/components/ui';

import type { RosterError } from '../../roster/types';

const INITIAL_ERROR_COUNT = 2;
const ERROR_PAGE_SIZE = 20;

type Props = { errors: readonly RosterError[] };

export function RosterErrorList({ errors }: Props): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ERROR_COUNT);
  const nextPageSize = Math.min(errors.length - visibleCount, ERROR_PAGE_SIZE);
  return (
    <View>
      <SectionHeader title="Left out" detail={String(errors.length)} />
      <ListCard>
        {errors.slice(0, visibleCount).map(({ lineNumber, message }, index) => (
          <View key={index} accessible className="flex-row items-start gap-3 px-3.5 py-3">
            <Pill label={`Line ${lineNumber}`} tone="danger" />
            <AppText variant="caption" className="flex-1">
              {message}
            </AppText>
          </View>
        ))}
        {nextPageSize > 0 && (
          <TextButton
            label={`Show ${nextPageSize} more`}
            variant="captionStrong"
            onPress={() => setVisibleCount(visibleCount + nextPageSize)}
          />
        )}
      </ListCard>
    </View>
  );
}

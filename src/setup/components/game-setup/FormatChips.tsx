import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '@/components/ui';
import type { GameFormat } from '@/team';

import { getFormatLabel } from '../../config/config-text';

/** A chip at this distance from the left edge is fully visible on the narrowest phone. */
const MAX_SELECTED_CHIP_X = 220;

type Props = {
  formats: readonly GameFormat[];
  value: GameFormat;
  onChange: (format: GameFormat) => void;
};

function isSameFormat(a: GameFormat, b: GameFormat): boolean {
  return a.onFieldCount === b.onFieldCount && a.breaks === b.breaks && a.lengthSec === b.lengthSec;
}

export function FormatChips({ formats, value, onChange }: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip(event: LayoutChangeEvent): void {
    const x = Math.max(0, event.nativeEvent.layout.x - MAX_SELECTED_CHIP_X);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View role="radiogroup" aria-label="Game format" className="-mx-5 pb-2">
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row gap-2 px-5">
          {formats.map((format) => {
            const label = getFormatLabel(format, formats);
            const isSelected = isSameFormat(format, value);
            return (
              <View key={label} onLayout={isSelected ? scrollToChip : undefined}>
                <Chip label={label} isSelected={isSelected} onPress={() => onChange(format)} />
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

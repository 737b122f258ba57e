import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type Text } from 'react-native';

import { useServices } from '@/services';

import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

/** Outlasts the sheet's slide, because a screen reader cannot focus a view that is off screen. */
const FOCUS_DELAY_MS = 300;

type Props = { title: string; subtitle?: string; leading?: ReactNode; onClose: () => void };

/** Takes the screen reader's focus, since the control that had it is now hidden. */
export function SheetHeader({ title, subtitle, leading, onClose }: Props): ReactElement {
  const { screenReader } = useServices();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (titleRef.current) screenReader.focusView(titleRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [screenReader]);

  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <AppText ref={titleRef} role="heading" variant="title" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

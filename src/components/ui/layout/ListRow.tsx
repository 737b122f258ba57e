import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/theme';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Applies to the icon and the title. */
  color?: ColorToken;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  showChevron?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  onPress,
  showChevron = onPress !== undefined,
  accessibilityLabel,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={color ?? 'brand'} />}
      <View className="flex-1">
        <AppText variant="label" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {showChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-muted`}
    >
      {content}
    </Pressable>
  );
}

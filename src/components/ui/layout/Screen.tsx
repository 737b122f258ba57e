import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scoreboard } from './Scoreboard';
import { TouchBlocker } from './TouchBlocker';

/** The screen margin and the tablet width limit. */
export const CONTENT_COLUMN_CLASS = 'w-full max-w-content self-center px-5';

/** Clears the footer, which moves up with the keyboard, and an error message below the field. */
const FOCUSED_FIELD_OFFSET = 140;

type Props = {
  /** Pinned below the status bar. */
  header: ReactNode;
  headerSurface?: 'plain' | 'scoreboard';
  /** Continues a scoreboard header and scrolls with the content. */
  hero?: ReactNode;
  children: ReactNode;
  /** Pass false when children hold their own list; it then applies CONTENT_COLUMN_CLASS itself. */
  scrollable?: boolean;
  /** Pinned above the bottom inset or the keyboard. */
  footer?: ReactNode;
  /** The open Sheet. A single slot guarantees that two sheets never overlap. */
  sheet?: ReactNode;
};

export function Screen({
  header,
  headerSurface = 'plain',
  hero,
  children,
  scrollable = true,
  footer,
  sheet,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasHero = Boolean(hero);
  const hasFooter = Boolean(footer);
  const hasSheet = Boolean(sheet);

  const headerContent = (
    <View className={`${CONTENT_COLUMN_CLASS} pb-2`} style={{ paddingTop: insets.top + 6 }}>
      {header}
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      <View aria-hidden={hasSheet} collapsable={false} className="flex-1">
        {headerSurface === 'plain' ? (
          headerContent
        ) : (
          <Scoreboard continuesBelow={hasHero} className={hasHero ? '' : 'rounded-b-sheet pb-2'}>
            {isFocused && <StatusBar style="light" />}
            {headerContent}
          </Scoreboard>
        )}

        {scrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={FOCUSED_FIELD_OFFSET}
            bounces={!hasHero}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: hasFooter ? 0 : insets.bottom }}
            enabled={!hasSheet}
            keyboardShouldPersistTaps="handled"
          >
            {hasHero && (
              <Scoreboard className="rounded-b-sheet pb-5">
                <View className={CONTENT_COLUMN_CLASS}>{hero}</View>
              </Scoreboard>
            )}
            <View className={`${CONTENT_COLUMN_CLASS} grow pb-5 pt-1`}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1" style={{ paddingBottom: hasFooter ? 0 : insets.bottom }}>
            {children}
          </View>
        )}

        {hasFooter && (
          <KeyboardStickyView enabled={!hasSheet} offset={{ opened: insets.bottom }}>
            <View
              className="border-t border-border bg-background"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className={`${CONTENT_COLUMN_CLASS} gap-2.5 py-3`}>{footer}</View>
            </View>
          </KeyboardStickyView>
        )}
      </View>
      {sheet}
      <TouchBlocker key={String(hasSheet)} />
    </View>
  );
}

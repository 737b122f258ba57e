import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeader } from './SheetHeader';
import { useBackOverride } from './use-back-override';
import { useSheetDrag } from './use-sheet-drag';
import { hideToast } from '../feedback/ToastHost';
import { TouchBlocker } from '../layout/TouchBlocker';

const FADE_IN = FadeIn.duration(120);
const FADE_OUT = FadeOut.duration(120);
/** Ends at the origin that it measured first, so it must animate a view that no keyboard moves. */
const SLIDE_IN = SlideInDown.duration(220);

type Props = {
  title: string;
  subtitle?: string;
  /** Shown before the title, for example a Shirt. */
  leading?: ReactNode;
  onClose: () => void;
  /** Scrolls when the sheet reaches the top of the screen. */
  children?: ReactNode;
  /** Buttons, pinned above the bottom inset or the keyboard. */
  footer?: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted in the sheet slot of Screen.
 * It is not a native Modal, because iOS cannot present one while another is being dismissed.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  children,
  footer,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { dragGesture, dragStyle } = useSheetDrag(onClose);
  useBackOverride(onClose);

  // A toast would cover the content of the sheet.
  useEffect(hideToast, []);

  return (
    <Animated.View
      accessibilityViewIsModal
      entering={FADE_IN}
      exiting={FADE_OUT}
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <Pressable
        aria-hidden
        accessible={false}
        onPress={() => onClose()}
        className="absolute inset-0 bg-scrim"
      />
      <Animated.View entering={SLIDE_IN} pointerEvents="box-none" style={styles.viewport}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={[styles.viewport, { paddingTop: insets.top + 8 }]}
        >
          <Animated.View pointerEvents="box-none" style={[styles.shrinkable, dragStyle]}>
            <View
              className="w-full max-w-content shrink self-center rounded-t-sheet bg-card"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="px-5 pb-3 pt-2.5">
                  <View className="mb-3 h-1 w-10 self-center rounded-full bg-border" />
                  <SheetHeader
                    title={title}
                    subtitle={subtitle}
                    leading={leading}
                    onClose={onClose}
                  />
                </View>
              </GestureDetector>
              <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-5">{children}</View>
              </ScrollView>
              {Boolean(footer) && <View className="gap-2.5 px-5 pt-4">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
      <TouchBlocker />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  viewport: { flex: 1, justifyContent: 'flex-end' },
  shrinkable: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { STYLE_BY_TONE, type Tone } from './tones';
import { TextButton, type Action } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { CONTENT_COLUMN_CLASS } from '../layout/Screen';
import { TouchBlocker } from '../layout/TouchBlocker';

/** Keeps the toast above a screen's footer, so that it never covers the main action. */
const FOOTER_CLEARANCE = 90;
const ANIMATION_CONFIG = { type: 'timing', duration: 180 } as const;
const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 8000;

export type ToastContent = { title: string; message?: string; tone?: Tone; action?: Action };

export function showToast(content: ToastContent): void {
  const visibilityTime = content.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS;
  Toast.show({ type: 'card', props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].filter(Boolean).join('. '),
  );
}

export function hideToast(): void {
  Toast.hide();
}

// The library claims a touch once it has moved 2 pt, so the presses must not be cancelable.
function ToastCard({ title, message, tone = 'success', action }: ToastContent): ReactElement {
  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View className={CONTENT_COLUMN_CLASS}>
      <View className="flex-row items-center gap-3 rounded-2xl border border-scoreboard-border bg-scoreboard-start px-4">
        <Pressable
          role="alert"
          cancelable={false}
          onPress={hideToast}
          className="min-h-14 flex-1 flex-row items-center gap-3 py-2.5"
        >
          <Icon name={STYLE_BY_TONE[tone].icon} size={22} color="accent" />
          <View className="flex-1">
            <AppText variant="strong" color="on-scoreboard">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant="caption" color="on-scoreboard-secondary">
                {message}
              </AppText>
            )}
          </View>
        </Pressable>
        {action && (
          <View className="max-w-[32%]">
            <TextButton {...action} color="accent" cancelable={false} onPress={runAction} />
            <TouchBlocker key={title} />
          </View>
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where screen readers would still find it.
const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="card"
      animationConfig={ANIMATION_CONFIG}
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      swipeable={false}
    />
  );
}

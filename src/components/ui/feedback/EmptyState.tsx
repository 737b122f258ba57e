import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Scoreboard } from '../layout/Scoreboard';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View className="w-full max-w-sm grow justify-center gap-2 self-center px-2 py-8">
      <Scoreboard className="mb-3 h-24 w-24 items-center justify-center self-center rounded-sheet">
        <Icon name={icon} size={44} color="accent" />
      </Scoreboard>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
      {Boolean(children) && <View className="mt-4 gap-2.5">{children}</View>}
    </View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatPeriods } from '@/components/plan';
import { AppText, Icon, type IconName } from '@/components/ui';

import { formatAttendance } from '../../lineup/labels';
import type { GameDraft } from '../../use-game-draft';

type ShortcutProps = { icon: IconName; title: string; detail: string; onPress: () => void };

function Shortcut({ icon, title, detail, onPress }: ShortcutProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      className="min-h-11 shrink grow flex-row items-center gap-2.5 rounded-tile bg-muted px-3 py-1.5 active:opacity-70"
    >
      <Icon name={icon} color="brand" />
      <View className="shrink">
        <AppText variant="captionStrong" color="brand" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="footnote" color="secondary" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}

type Props = { draft: GameDraft; onOpenAttendance: () => void; onOpenSetup: () => void };

/** A returning coach starts at Lineup, so it shows the remembered setup too. */
export function LineupShortcuts({ draft, onOpenAttendance, onOpenSetup }: Props): ReactElement {
  return (
    <View className="flex-row gap-2 pt-1">
      <Shortcut
        icon="people"
        title="Attendance"
        detail={formatAttendance(draft.lineup)}
        onPress={onOpenAttendance}
      />
      <Shortcut
        icon="stopwatch"
        title="Change setup"
        detail={formatPeriods(draft.config)}
        onPress={onOpenSetup}
      />
    </View>
  );
}

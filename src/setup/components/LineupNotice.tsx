import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { formatCount } from '@/lib';

import {
  findLineupError,
  findLineupWarning,
  MAX_AVAILABLE_PLAYERS,
  type LineupError,
  type LineupWarning,
} from '../lineup/issues';
import { setNonRotating } from '../lineup/keepers';
import { fitField, type StartingLineup } from '../lineup/lineup';

type Props = {
  lineup: StartingLineup;
  hasKeeper: boolean;
  onChange: (lineup: StartingLineup) => void;
  onOpenSheet: (type: 'attendance' | 'keeper') => void;
};

type NoticeContent = Pick<ComponentProps<typeof Notice>, 'title' | 'message' | 'action'>;

function describeError(
  error: LineupError,
  { lineup, onChange, onOpenSheet }: Props,
): NoticeContent {
  const attendanceAction = { label: 'Choose', onPress: () => onOpenSheet('attendance') };
  switch (error.type) {
    case 'nobodyAvailable':
      return {
        title: 'Nobody is here yet',
        message: 'Tick the players who are here today.',
        action: attendanceAction,
      };
    case 'tooManyPlayers':
      return {
        title: `A game takes up to ${MAX_AVAILABLE_PLAYERS} players`,
        message: `Mark ${error.excessCount} more as away.`,
        action: attendanceAction,
      };
    case 'fieldNotFull':
      return {
        title: 'The field isn’t full',
        message: `Move ${formatCount(error.vacancyCount, 'player')} up from the bench.`,
        action: { label: 'Fill it', onPress: () => onChange(fitField(lineup)) },
      };
    case 'noRotatingFieldPlayer':
      return {
        title: 'Nobody on the field rotates',
        message: 'Tap a locked player to let them rotate, or put more on the field in Game setup.',
      };
  }
}

function describeWarning(
  warning: LineupWarning,
  { lineup, onChange, onOpenSheet }: Props,
): NoticeContent {
  switch (warning.type) {
    case 'nonRotatingOnBench':
      return {
        title: `${warning.player.name} isn’t in the plan`,
        message: 'A locked player stays on the bench.',
        action: {
          label: 'Unlock',
          onPress: () => onChange(fitField(setNonRotating(lineup, warning.player.id, false))),
        },
      };
    case 'playingShort':
      return {
        title: `${formatCount(warning.missingCount, 'player')} short`,
        message: 'You can start without subs. Late arrivals can join during the game.',
      };
    case 'keeperUnavailable':
      return {
        title: 'Who’s in goal?',
        message: `${warning.player.name} is away, so everyone rotates.`,
        action: { label: 'Choose', onPress: () => onOpenSheet('keeper') },
      };
  }
}

/** The most serious issue of the lineup, with its remedy. */
export function LineupNotice(props: Props): ReactElement | null {
  const error = findLineupError(props.lineup);
  if (error) return <Notice tone="danger" {...describeError(error, props)} />;

  const warning = findLineupWarning(props.lineup);
  if (!warning || (warning.type === 'keeperUnavailable' && !props.hasKeeper)) return null;
  return <Notice tone="warning" {...describeWarning(warning, props)} />;
}

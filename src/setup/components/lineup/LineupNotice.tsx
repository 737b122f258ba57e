import type { ComponentProps, ReactElement } from 'react';

import { Notice, useAnnouncement } from '@/components/ui';
import { formatCount } from '@/lib';
import { getSport } from '@/team';

import { useIsDraftStale } from '../../draft-store';
import {
  findLineupError,
  findLineupWarning,
  MAX_AVAILABLE_PLAYER_COUNT,
  type LineupError,
  type LineupWarning,
} from '../../lineup/issues';
import { benchPlannedKeeper, setNonRotating } from '../../lineup/keepers';
import { FULL_SHARE_MESSAGE } from '../../lineup/labels';
import { fitField } from '../../lineup/lineup';
import type { GameDraft } from '../../use-game-draft';

type Props = {
  draft: GameDraft;
  onOpenSheet: (type: 'attendance' | 'keeper') => void;
};

type NoticeProps = ComponentProps<typeof Notice>;
type NoticeContent = Pick<NoticeProps, 'title' | 'message' | 'action'>;

function describeError(
  error: LineupError,
  { draft: { lineup, setLineup }, onOpenSheet }: Props,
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
        title: `A game takes up to ${MAX_AVAILABLE_PLAYER_COUNT} players`,
        message: `Mark ${error.excessCount} more as away.`,
        action: attendanceAction,
      };
    case 'fieldNotFull':
      return {
        title: 'The field isn’t full',
        message: `Move ${formatCount(error.vacancyCount, 'player')} up from the bench.`,
        action: { label: 'Fill it', onPress: () => setLineup(fitField(lineup)) },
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
  { draft: { lineup, config, setLineup }, onOpenSheet }: Props,
): NoticeContent {
  switch (warning.type) {
    case 'nonRotatingOnBench':
      return {
        title: `${warning.player.name} isn’t in the plan`,
        message: 'A locked player stays on the bench.',
        action: {
          label: 'Unlock',
          onPress: () => setLineup(fitField(setNonRotating(lineup, warning.player.id, false))),
        },
      };
    case 'plannedKeeperOnField':
      return {
        title: `Start ${warning.player.name} on the bench?`,
        message: FULL_SHARE_MESSAGE,
        action: { label: 'Swap', onPress: () => setLineup(benchPlannedKeeper(lineup, config)) },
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

function describeStaleAttendance({ draft, onOpenSheet }: Props): NoticeContent {
  const names = draft.lineup.unavailable.map(({ name }) => name);
  const subject = names.length === 1 ? `Is ${names[0]}` : `Are ${names.length} players`;

  function checkAttendance(): void {
    // Saving the lineup renews the draft, which dismisses this notice.
    draft.setLineup(draft.lineup);
    onOpenSheet('attendance');
  }

  return {
    title: `${subject} still away?`,
    message: 'You set this lineup a while ago.',
    action: { label: 'Check', onPress: checkAttendance },
  };
}

function findNotice(props: Props, isDraftStale: boolean): NoticeProps | undefined {
  const { team, config, lineup } = props.draft;
  const error = findLineupError(lineup);
  if (error) return { tone: 'danger', ...describeError(error, props) };

  if (isDraftStale && lineup.unavailable.length > 0) {
    return { tone: 'warning', ...describeStaleAttendance(props) };
  }

  const warning = findLineupWarning(lineup, config);
  if (warning?.type === 'keeperUnavailable' && !getSport(team.sport).hasKeeper) return undefined;
  return warning && { tone: 'warning', ...describeWarning(warning, props) };
}

/** The most serious issue of the lineup, with its remedy. */
export function LineupNotice(props: Props): ReactElement | null {
  const notice = findNotice(props, useIsDraftStale(props.draft.team.id));
  useAnnouncement(notice?.tone === 'danger' ? notice.title : undefined);
  return notice ? <Notice {...notice} /> : null;
}

import type { ReactElement } from 'react';

import { showToast } from '@/components/ui';
import { getStartingReason } from '@/history';
import { getActivePlayers, getSport } from '@/team';

import { AttendanceSheet } from './AttendanceSheet';
import { KeeperChoiceSheet, type KeeperRole } from './KeeperChoiceSheet';
import { LineupPlayerSheet } from './LineupPlayerSheet';
import { benchPlannedKeeper, findKeeperToBench } from '../../lineup/keepers';
import { FULL_SHARE_MESSAGE } from '../../lineup/labels';
import type { DraftPlayer, StartingLineup } from '../../lineup/lineup';
import type { GameDraft } from '../../use-game-draft';

export type LineupSheetState =
  { type: 'attendance' } | { type: KeeperRole } | { type: 'player'; player: DraftPlayer };

type Props = { sheet: LineupSheetState; draft: GameDraft; onClose: () => void };

export function LineupSheet({ sheet, draft, onClose }: Props): ReactElement {
  const { team, season, config, lineup, setLineup } = draft;

  function submitLineup(nextLineup: StartingLineup): void {
    setLineup(nextLineup);
    onClose();
  }

  function submitKeeperChoice(nextLineup: StartingLineup): void {
    submitLineup(benchPlannedKeeper(nextLineup, config));
    const benchedPlayer = findKeeperToBench(nextLineup, config);
    if (!benchedPlayer) return;
    showToast({
      tone: 'info',
      title: `${benchedPlayer.name} starts on the bench`,
      message: FULL_SHARE_MESSAGE,
    });
  }

  switch (sheet.type) {
    case 'attendance':
      return (
        <AttendanceSheet
          players={getActivePlayers(team)}
          lineup={lineup}
          onChange={setLineup}
          onClose={onClose}
        />
      );
    case 'keeper':
    case 'plannedKeeper':
      return (
        <KeeperChoiceSheet
          keeperRole={sheet.type}
          lineup={lineup}
          onSubmit={submitKeeperChoice}
          onClose={onClose}
        />
      );
    case 'player':
      return (
        <LineupPlayerSheet
          player={sheet.player}
          lineup={lineup}
          hasKeeper={getSport(team.sport).hasKeeper}
          startingReason={getStartingReason(season, sheet.player.id)}
          onSubmit={submitLineup}
          onClose={onClose}
        />
      );
  }
}

import type { ReactElement } from 'react';

import type { GameSummary } from '@/game-state';
import { DeleteGameSheet } from '@/history';

import type { Player, Team } from '../team';
import { EditTeamSheet, type RenderDeleteSheet } from './details/EditTeamSheet';
import { AddPlayerSheet } from './squad/AddPlayerSheet';
import { EditPlayerSheet } from './squad/EditPlayerSheet';

export type TeamSheetState =
  | { type: 'editTeam' }
  | { type: 'deleteTeam' }
  | { type: 'addPlayer' }
  | { type: 'editPlayer'; player: Player }
  | { type: 'deleteGame'; game: GameSummary };

type Props = {
  team: Team;
  sheet: TeamSheetState;
  renderDeleteSheet: RenderDeleteSheet;
  onClose: () => void;
};

export function TeamSheet({ team, sheet, renderDeleteSheet, onClose }: Props): ReactElement {
  switch (sheet.type) {
    case 'editTeam':
      return <EditTeamSheet team={team} renderDeleteSheet={renderDeleteSheet} onClose={onClose} />;
    case 'deleteTeam':
      return renderDeleteSheet(onClose);
    case 'addPlayer':
      return <AddPlayerSheet team={team} onClose={onClose} />;
    case 'editPlayer':
      return <EditPlayerSheet team={team} player={sheet.player} onClose={onClose} />;
    case 'deleteGame':
      return <DeleteGameSheet game={sheet.game} onClose={onClose} />;
  }
}

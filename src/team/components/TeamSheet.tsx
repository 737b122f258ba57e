import type { ReactElement } from 'react';

import type { GameSummary } from '@/game-state';
import { DeleteGameSheet } from '@/history';

import type { Player, Team } from '../team';
import { EditTeamSheet } from './details/EditTeamSheet';
import { AddPlayerSheet } from './squad/AddPlayerSheet';
import { EditPlayerSheet } from './squad/EditPlayerSheet';

export type TeamSheetState =
  | { type: 'editTeam' }
  | { type: 'addPlayer' }
  | { type: 'editPlayer'; player: Player }
  | { type: 'deleteGame'; game: GameSummary };

type Props = { team: Team; sheet: TeamSheetState; onClose: () => void };

export function TeamSheet({ team, sheet, onClose }: Props): ReactElement {
  switch (sheet.type) {
    case 'editTeam':
      return <EditTeamSheet team={team} onClose={onClose} />;
    case 'addPlayer':
      return <AddPlayerSheet team={team} onClose={onClose} />;
    case 'editPlayer':
      return <EditPlayerSheet team={team} player={sheet.player} onClose={onClose} />;
    case 'deleteGame':
      return <DeleteGameSheet game={sheet.game} onClose={onClose} />;
  }
}

import { useState, type ReactElement } from 'react';

import { useLimitGuard } from '@/subscription';

import { EditFooter } from '../EditFooter';
import { DeletePlayerSheet } from './DeletePlayerSheet';
import { PlayerFormSheet } from './PlayerFormSheet';
import { useForm } from '../../hooks/use-form';
import { playerFormSchema } from '../../input-rules';
import { updatePlayer } from '../../player-actions';
import { getActivePlayers, type Player, type Team } from '../../team';

type Props = { team: Team; player: Player; onClose: () => void };

export function EditPlayerSheet({ team, player, onClose }: Props): ReactElement {
  const runGuarded = useLimitGuard();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm(playerFormSchema, {
    name: player.name,
    number: String(player.number ?? ''),
    nonRotating: player.nonRotating,
  });

  function submitPlayer(): void {
    const details = form.parseValues();
    if (!details) return;

    runGuarded(() => updatePlayer(team.id, player.id, details), onClose);
  }

  if (isConfirmingDeletion) {
    return (
      <DeletePlayerSheet
        team={team}
        player={player}
        onDeleted={onClose}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    );
  }
  return (
    <PlayerFormSheet
      title="Edit player"
      subtitle={team.name}
      form={form}
      otherPlayers={getActivePlayers(team).filter(({ id }) => id !== player.id)}
      onSubmit={submitPlayer}
      onClose={onClose}
      footer={<EditFooter onSave={submitPlayer} onDelete={() => setIsConfirmingDeletion(true)} />}
    />
  );
}

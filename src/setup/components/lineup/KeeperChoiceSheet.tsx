import type { ReactElement } from 'react';

import { getShirtVariant } from '@/components/shirt-variant';
import { Button, PlayerPicker, Sheet, type PlayerOption } from '@/components/ui';

import {
  clearKeeper,
  clearPlannedKeeper,
  getKeeper,
  getPlannedKeeper,
  setKeeper,
  setPlannedKeeper,
} from '../../lineup/keepers';
import { getSlot, listAvailablePlayers, type StartingLineup } from '../../lineup/lineup';

const CHOICE_BY_ROLE = {
  keeper: {
    title: 'Who’s in goal?',
    subtitle: 'They stay on while the others rotate. For this game only.',
    clearLabel: 'Everyone rotates',
    getPlayer: getKeeper,
    setPlayer: setKeeper,
    clearPlayer: clearKeeper,
  },
  plannedKeeper: {
    title: 'Second-half keeper',
    subtitle: 'The plan allows for both keepers from kick-off.',
    clearLabel: 'Decide at half time',
    getPlayer: getPlannedKeeper,
    setPlayer: setPlannedKeeper,
    clearPlayer: clearPlannedKeeper,
  },
};

export type KeeperRole = keyof typeof CHOICE_BY_ROLE;

type Props = {
  keeperRole: KeeperRole;
  lineup: StartingLineup;
  onSubmit: (lineup: StartingLineup) => void;
  onClose: () => void;
};

export function KeeperChoiceSheet({ keeperRole, lineup, onSubmit, onClose }: Props): ReactElement {
  const choice = CHOICE_BY_ROLE[keeperRole];
  const selectedId = choice.getPlayer(lineup)?.id;
  const excludedPlayer = keeperRole === 'plannedKeeper' ? getKeeper(lineup) : undefined;
  const candidates = listAvailablePlayers(lineup).filter((player) => player !== excludedPlayer);

  const options = candidates.map((player): PlayerOption => {
    const { position } = getSlot(lineup, player.id);
    const shirtVariant = getShirtVariant({ ...player, position });
    return { player, shirtVariant: player.id === selectedId ? 'keeper' : shirtVariant };
  });

  function selectPlayer(playerId: string): void {
    const player = candidates.find(({ id }) => id === playerId);
    if (player) onSubmit(choice.setPlayer(lineup, player));
  }

  return (
    <Sheet
      title={choice.title}
      subtitle={choice.subtitle}
      onClose={onClose}
      footer={
        <Button
          label={choice.clearLabel}
          variant="secondary"
          onPress={() => onSubmit(choice.clearPlayer(lineup))}
        />
      }
    >
      <PlayerPicker options={options} selectedId={selectedId} onSelect={selectPlayer} />
    </Sheet>
  );
}

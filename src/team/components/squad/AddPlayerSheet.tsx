import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View, type TextInput } from 'react-native';

import { Button } from '@/components/ui';
import { formatCount } from '@/lib';
import { useHapticFeedback } from '@/preferences';
import { useIsPro, useLimitGuard } from '@/subscription';

import { PlayerFormSheet } from './PlayerFormSheet';
import { formatFreePlayerCount } from '../../free-limit-text';
import { useForm } from '../../hooks/use-form';
import { playerFormSchema } from '../../input-rules';
import { addPlayers, checkNewPlayers } from '../../player-actions';
import { getActivePlayers, type Team } from '../../team';

type Props = { team: Team; onClose: () => void };

/** Stays open for the next player until the squad reaches the free limit. */
export function AddPlayerSheet({ team, onClose }: Props): ReactElement {
  const runGuarded = useLimitGuard();
  const playFeedback = useHapticFeedback();
  const isPro = useIsPro();
  const form = useForm(playerFormSchema, { name: '', number: '', nonRotating: false });
  const nameInputRef = useRef<TextInput>(null);
  const [lastAddedName, setLastAddedName] = useState<string>();

  function prepareNextPlayer(addedName: string): void {
    playFeedback('selection');
    AccessibilityInfo.announceForAccessibility(`${addedName} added`);
    if (checkNewPlayers(team.id, 1)) {
      onClose();
      return;
    }
    setLastAddedName(addedName);
    form.resetValues();
    nameInputRef.current?.focus();
  }

  function submitPlayer(): void {
    const details = form.parseValues();
    if (!details) return;

    runGuarded(
      () => addPlayers(team.id, [details]),
      () => prepareNextPlayer(details.name),
    );
  }

  const players = getActivePlayers(team);
  const countText = isPro
    ? `${formatCount(players.length, 'player')} so far`
    : formatFreePlayerCount(players.length);
  const canFinish = lastAddedName !== undefined && !form.isDirty;

  return (
    <PlayerFormSheet
      title="New player"
      subtitle={lastAddedName === undefined ? countText : `${lastAddedName} added · ${countText}`}
      discardTitle="Discard this player?"
      form={form}
      otherPlayers={players}
      nameInputRef={nameInputRef}
      onSubmit={canFinish ? onClose : submitPlayer}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2.5">
          {canFinish && (
            <Button label="Done" variant="secondary" onPress={onClose} className="min-w-28" />
          )}
          <Button
            label="Add to squad"
            icon="add"
            disabled={canFinish}
            onPress={submitPlayer}
            className="flex-1"
          />
        </View>
      }
    />
  );
}

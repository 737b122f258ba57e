import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { showToast } from '@/components/ui';
import { formatCount } from '@/lib';
import type { ScreenProps } from '@/navigation';
import { useLimitGuard } from '@/subscription';

import { useExitConfirmation } from '../../hooks/use-exit-confirmation';
import { addPlayers } from '../../player-actions';
import type { RosterPlayer } from '../../roster/types';
import { useTeam } from '../../team-store';
import { DiscardSheet } from '../DiscardSheet';
import { RosterPreviewView } from './RosterPreviewView';
import { RosterTextView } from './RosterTextView';

export function PasteRosterScreen({
  navigation,
  route,
}: ScreenProps<'PasteRoster'>): ReactElement | undefined {
  const { teamId } = route.params;
  const team = useTeam(teamId);
  const runGuarded = useLimitGuard();
  const [text, setText] = useState('');
  const [step, setStep] = useState<'text' | 'preview'>('text');
  const { isConfirming, confirmExit, cancelExit, exitScreen } = useExitConfirmation(
    text.trim() !== '',
    step === 'preview' ? () => setStep('text') : undefined,
  );

  function submitPlayers(players: readonly RosterPlayer[]): void {
    // The screen has lost focus when the first tap of a double tap added the players.
    if (!navigation.isFocused()) return;

    const detailsList = players.map((player) => ({ ...player, nonRotating: false }));
    runGuarded(
      () => addPlayers(teamId, detailsList),
      () => {
        exitScreen(CommonActions.goBack());
        showToast({ title: `${formatCount(players.length, 'player')} added` });
      },
    );
  }

  if (!team) return undefined;

  const sheet = isConfirming && (
    <DiscardSheet title="Discard this list?" onDiscard={confirmExit} onClose={cancelExit} />
  );
  if (step === 'preview') {
    return (
      <RosterPreviewView
        team={team}
        text={text}
        sheet={sheet}
        onEdit={() => setStep('text')}
        onAdd={submitPlayers}
      />
    );
  }
  return (
    <RosterTextView
      teamName={team.name}
      text={text}
      sheet={sheet}
      onChange={setText}
      onSubmit={() => setStep('preview')}
    />
  );
}

import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { showToast } from '@/components/ui';
import { formatCount } from '@/lib';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import { useLimitGuard } from '@/subscription';

import { RosterPreviewView } from './RosterPreviewView';
import { RosterTextView } from './RosterTextView';
import { useExitConfirmation } from '../../hooks/use-exit-confirmation';
import { useRosterPreview } from '../../hooks/use-roster-preview';
import { addPlayers } from '../../player-actions';
import type { ParsedPlayer } from '../../roster/types';
import type { Team } from '../../team';
import { findTeam } from '../../team-store';
import { DiscardSheet } from '../DiscardSheet';

function RosterImport({ team }: { team: Team }): ReactElement {
  const navigation = useAppNavigation();
  const runGuarded = useLimitGuard();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const preview = useRosterPreview(submittedText, team);
  const [step, setStep] = useState<'text' | 'preview'>('text');
  const { isConfirming, confirmExit, cancelExit, exitScreen } = useExitConfirmation(
    text.trim() !== '',
    step === 'preview' ? () => setStep('text') : undefined,
  );

  function showPreview(): void {
    setSubmittedText(text);
    setStep('preview');
  }

  function submitPlayers(players: readonly ParsedPlayer[]): void {
    // The screen has lost focus when the first tap of a double tap added the players.
    if (!navigation.isFocused()) return;

    const detailsList = players.map((player) => ({ nonRotating: false, ...player }));
    runGuarded(
      () => addPlayers(team.id, detailsList),
      () => {
        exitScreen(CommonActions.goBack());
        showToast({ title: `${formatCount(players.length, 'player')} added` });
      },
    );
  }

  const sheet = isConfirming && (
    <DiscardSheet title="Discard this list?" onDiscard={confirmExit} onClose={cancelExit} />
  );
  if (step === 'preview') {
    return (
      <RosterPreviewView
        team={team}
        preview={preview}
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
      onSubmit={showPreview}
    />
  );
}

export function PasteRosterScreen({ route }: ScreenProps<'PasteRoster'>): ReactElement | undefined {
  // A snapshot, so that the added players do not appear as duplicates while the screen closes.
  const [team] = useState(() => findTeam(route.params.teamId));
  return team && <RosterImport team={team} />;
}

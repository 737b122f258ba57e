import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Screen, ScreenHeader } from '@/components/ui';
import { createId } from '@/lib';
import { useLimitGuard } from '@/subscription';

import { TeamFields } from './TeamFields';
import { TeamPreview } from './TeamPreview';
import { useExitConfirmation } from '../../hooks/use-exit-confirmation';
import { useForm } from '../../hooks/use-form';
import { teamDetailsSchema } from '../../input-rules';
import { addTeam } from '../../team-actions';
import { DiscardSheet } from '../DiscardSheet';

export function NewTeamScreen(): ReactElement {
  const runGuarded = useLimitGuard();
  const [teamId] = useState(createId);
  const form = useForm(teamDetailsSchema, { name: '', sport: '' });
  const { isConfirming, confirmExit, cancelExit, exitScreen } = useExitConfirmation(form.isDirty);

  function submitTeam(): void {
    const details = form.parseValues();
    if (!details) return;

    runGuarded(
      () => addTeam(teamId, details),
      () => exitScreen(StackActions.replace('Team', { teamId })),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="New team" subtitle="Players come next" />}
      footer={<Button label="Create team" onPress={submitTeam} />}
      sheet={
        isConfirming && (
          <DiscardSheet title="Discard this team?" onDiscard={confirmExit} onClose={cancelExit} />
        )
      }
    >
      <View className="gap-4">
        <TeamPreview {...form.values} />
        <TeamFields form={form} />
      </View>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useLimitGuard } from '@/subscription';

import { useForm } from '../../hooks/use-form';
import { teamDetailsSchema } from '../../input-rules';
import type { Team } from '../../team';
import { updateTeamDetails } from '../../team-actions';
import { FormSheet } from '../FormSheet';
import { TeamFields } from './TeamFields';

type Props = { team: Team; onClose: () => void };

export function EditTeamSheet({ team, onClose }: Props): ReactElement {
  const runGuarded = useLimitGuard();
  const form = useForm(teamDetailsSchema, { name: team.name, sport: team.sport });

  function submitTeam(): void {
    const details = form.parseValues();
    if (!details) return;

    runGuarded(() => updateTeamDetails(team.id, details), onClose);
  }

  return (
    <FormSheet
      title={team.isDemo ? 'Try your sport' : 'Edit team'}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitTeam} />}
    >
      <TeamFields form={form} hasNameField={!team.isDemo} />
    </FormSheet>
  );
}

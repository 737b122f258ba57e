import { useState, type ReactElement } from 'react';

import { useLimitGuard } from '@/subscription';

import { useForm } from '../../hooks/use-form';
import { teamDetailsSchema } from '../../input-rules';
import type { Team } from '../../team';
import { updateTeamDetails } from '../../team-actions';
import { EditFooter } from '../EditFooter';
import { FormSheet } from '../FormSheet';
import { TeamFields } from './TeamFields';

/** Deleting a team also ends its game, so a higher layer supplies the confirmation. */
export type RenderDeleteSheet = (onCancel: () => void) => ReactElement;

type Props = { team: Team; renderDeleteSheet: RenderDeleteSheet; onClose: () => void };

export function EditTeamSheet({ team, renderDeleteSheet, onClose }: Props): ReactElement {
  const runGuarded = useLimitGuard();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm(teamDetailsSchema, { name: team.name, sport: team.sport });

  function submitTeam(): void {
    const details = form.parseValues();
    if (!details) return;

    runGuarded(() => updateTeamDetails(team.id, details), onClose);
  }

  if (isConfirmingDeletion) return renderDeleteSheet(() => setIsConfirmingDeletion(false));
  return (
    <FormSheet
      title={team.isDemo ? 'Try your sport' : 'Edit team'}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <EditFooter
          onSave={submitTeam}
          onDelete={team.isDemo ? undefined : () => setIsConfirmingDeletion(true)}
        />
      }
    >
      <TeamFields form={form} hasNameField={!team.isDemo} />
    </FormSheet>
  );
}

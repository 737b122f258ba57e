import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation';
import { TeamEditor, useTeam } from '@/team';

import { DeleteTeamSheet } from './DeleteTeamSheet';

export function TeamScreen({ navigation, route }: ScreenProps<'Team'>): ReactElement | undefined {
  const team = useTeam(route.params.teamId);
  if (!team) return undefined;
  return (
    <TeamEditor
      team={team}
      renderDeleteSheet={(onCancel) => (
        <DeleteTeamSheet
          team={team}
          onDeleted={() => navigation.popTo('Teams')}
          onClose={onCancel}
        />
      )}
    />
  );
}

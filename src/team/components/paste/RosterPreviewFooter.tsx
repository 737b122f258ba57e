import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { formatCount } from '@/lib';
import { checkAddPlayers, FREE_PLAYER_LIMIT } from '@/subscription';

import { getActivePlayers, type Team } from '../../team';
import { useLimitContext } from '../../team-store';

type Props = {
  team: Team;
  selectedCount: number;
  /** Adding before the ambiguous rows are resolved would omit them. */
  hasUnresolvedRows: boolean;
  onEdit: () => void;
  onAdd: () => void;
};

export function RosterPreviewFooter({
  team,
  selectedCount,
  hasUnresolvedRows,
  onEdit,
  onAdd,
}: Props): ReactElement {
  const resultingCount = getActivePlayers(team).length + selectedCount;
  const limit = checkAddPlayers(useLimitContext(), team, resultingCount);
  const excessCount = resultingCount - FREE_PLAYER_LIMIT;
  return (
    <>
      {limit === 'playerLimit' && selectedCount > 0 && (
        <Notice
          tone="warning"
          icon="people"
          title={`A free team has up to ${FREE_PLAYER_LIMIT} players`}
          message={
            excessCount < selectedCount
              ? `Untick ${excessCount}, or add everyone with Pro.`
              : 'Yours is full. Pro has room for everyone.'
          }
        />
      )}
      <View className="flex-row gap-2.5">
        <Button label="Edit list" variant="secondary" onPress={onEdit} />
        <Button
          label={
            selectedCount === 0 ? 'Add players' : `Add ${formatCount(selectedCount, 'player')}`
          }
          disabled={selectedCount === 0 || hasUnresolvedRows}
          onPress={onAdd}
          className="flex-1"
        />
      </View>
    </>
  );
}

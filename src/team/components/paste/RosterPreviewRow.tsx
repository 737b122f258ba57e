import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, ListRow, Shirt } from '@/components/ui';

import type { PreviewRow } from '../../hooks/use-roster-preview';
import { formatPlayerLabel } from '../../player-label';

type Props = { row: PreviewRow; onToggle: () => void };

export function RosterPreviewRow({ row, onToggle }: Props): ReactElement {
  const { player, note, isSelected } = row;
  const selectedVariant = player.nonRotating ? 'keeper' : 'field';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatPlayerLabel(player, note)}
      onPress={onToggle}
      className="active:bg-muted"
    >
      <ListRow
        title={player.name}
        subtitle={note ?? (player.nonRotating ? 'Keeper, stays on' : undefined)}
        color={isSelected ? 'primary' : 'secondary'}
        leading={<Shirt player={player} variant={isSelected ? selectedVariant : 'bench'} />}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? 'brand' : 'secondary'}
          />
        }
      />
    </Pressable>
  );
}

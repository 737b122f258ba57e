import type { ReactElement } from 'react';

import { Shirt } from '@/components/ui';

import { SelectableRow } from './SelectableRow';
import type { PreviewRow } from '../../hooks/use-roster-preview';
import { formatPlayerLabel } from '../../player-label';

type Props = { row: PreviewRow; onToggle: () => void };

export function RosterPreviewRow({ row, onToggle }: Props): ReactElement {
  const { player, note, isSelected } = row;
  const selectedVariant = player.nonRotating ? 'keeper' : 'field';
  const subtitle = [player.nonRotating && 'Keeper, stays on', note].filter(Boolean).join(' · ');
  return (
    <SelectableRow
      role="checkbox"
      accessibilityLabel={formatPlayerLabel(player, note)}
      title={player.name}
      subtitle={subtitle || undefined}
      color={isSelected ? 'primary' : 'secondary'}
      leading={<Shirt player={player} variant={isSelected ? selectedVariant : 'bench'} />}
      isSelected={isSelected}
      onPress={onToggle}
    />
  );
}

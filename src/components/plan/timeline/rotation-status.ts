import { isRotationLate, type Rotation } from '@/game-state';
import { formatDuration } from '@/lib';
import type { ColorToken } from '@/theme';

import type { IconName } from '../../ui';

/** A planned row's position relative to the clock. Before kick-off every row is 'later'. */
export type RotationTiming = 'overdue' | 'next' | 'later';

export type RotationStatus = {
  label?: string;
  spokenLabel?: string;
  icon: IconName;
  color: ColorToken;
};

export function getRotationStatus(rotation: Rotation, timing: RotationTiming): RotationStatus {
  const { status, manual, dueSec, doneAtSec = dueSec } = rotation;
  if (status === 'skipped') {
    return { label: 'Skipped', spokenLabel: 'skipped', icon: 'remove-circle', color: 'secondary' };
  }
  if (isRotationLate(rotation)) {
    const label = `${formatDuration(doneAtSec - dueSec)} late`;
    return { label, spokenLabel: `done ${label}`, icon: 'time', color: 'warning' };
  }
  if (status === 'done') {
    return { label: 'Done', spokenLabel: 'done', icon: 'checkmark-circle', color: 'success' };
  }

  const icon = 'chevron-forward';
  if (timing === 'overdue')
    return { label: 'Overdue', spokenLabel: 'overdue', icon, color: 'danger' };
  if (manual) return { label: 'Edited', spokenLabel: 'edited', icon, color: 'brand' };
  if (timing === 'next') return { label: 'Next', icon, color: 'brand' };
  return { icon, color: 'secondary' };
}

import type { GamePlayer } from '@/game-state';

import type { ShirtVariant } from './ui';

export function getShirtVariant({
  position,
  nonRotating,
}: Pick<GamePlayer, 'position' | 'nonRotating'>): ShirtVariant {
  if (position !== 'field') return 'bench';
  return nonRotating ? 'keeper' : 'field';
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { type Game, getMissingPlayerCount } from '@/game-state';

type Props = { game: Game };

export function PlayingShortBanner({ game }: Props): ReactElement {
  const { onFieldCount } = game.config;
  const fieldCount = onFieldCount - getMissingPlayerCount(game);
  return (
    <Notice
      tone="danger"
      title="Playing short"
      message={`${fieldCount} of ${onFieldCount} on the field. Anyone who arrives or comes back goes straight on.`}
    />
  );
}

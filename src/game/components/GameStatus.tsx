import type { ReactElement } from 'react';

import { AppText, Icon } from '@/components/ui';
import { isFastForwarding, isRehearsal } from '@/game-state';

import { formatGameStatus } from '../text/status-text';
import type { LiveGame } from '../use-live-game';

/** The period and clock state on a scoreboard. It is gold while the clock is not in real time. */
export function GameStatus({ game, nowMs }: LiveGame): ReactElement {
  const isHighlighted = game.state === 'paused' || isFastForwarding(game) || isRehearsal(game);
  const isLive = game.state === 'running' && !isHighlighted;
  const status = formatGameStatus(game, nowMs);
  return (
    <AppText aria-label={status} variant="captionStrong">
      {isLive && (
        <>
          <Icon name="ellipse" size={9} color="live" />{' '}
        </>
      )}
      <AppText variant="captionStrong" color={isHighlighted ? 'accent' : 'on-scoreboard-secondary'}>
        {status}
      </AppText>
    </AppText>
  );
}

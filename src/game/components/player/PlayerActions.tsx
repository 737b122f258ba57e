import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useKeeperText } from '@/components/keeper-text';
import { Button } from '@/components/ui';
import {
  getKeeperCandidates,
  getKeeperId,
  getLineup,
  type LineupPlayer,
  type OutReason,
} from '@/game-state';

import { recordArrival, changeKeeper, recordExit } from '../../game-commands';
import { formatArrivalTitle } from '../../text/player-text';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController; player: LineupPlayer };

function SwapButtons({ controller, player }: Props): ReactElement | null {
  const { game, openSheet, runAfterCatchUp } = controller;
  const { assignLabel } = useKeeperText();
  const side = player.position === 'field' ? 'off' : 'on';
  const canSubstitute = side === 'on' || getLineup(game).bench.length > 0;
  const keeperId = getKeeperId(game);
  if (!canSubstitute && keeperId === undefined) return null;

  return (
    <View className="flex-row gap-2.5">
      {canSubstitute && (
        <Button
          label={`Sub ${side} now`}
          icon="swap-vertical"
          onPress={() =>
            runAfterCatchUp(() => openSheet({ type: 'substitute', playerId: player.id, side }))
          }
          className="flex-1"
        />
      )}
      {keeperId !== undefined && (
        <Button
          label={assignLabel}
          icon="hand-left"
          variant="secondary"
          onPress={() => changeKeeper(controller, keeperId, player.id)}
          className="flex-1"
        />
      )}
    </View>
  );
}

export function PlayerActions({ controller, player }: Props): ReactElement {
  const { game, nowMs, openSheet, runAfterCatchUp } = controller;
  const { swapLabel } = useKeeperText();
  if (player.position === 'unavailable') {
    const label = formatArrivalTitle(player.name, player.outReason);
    return (
      <Button label={label} icon="person-add" onPress={() => recordArrival(controller, player)} />
    );
  }

  const isKeeper = player.position === 'field' && player.nonRotating;
  const canChooseKeeper = isKeeper && getKeeperCandidates(game, nowMs).length > 0;

  function chooseKeeper(outReason?: OutReason): void {
    runAfterCatchUp(() => openSheet({ type: 'newKeeper', keeperId: player.id, outReason }));
  }

  function markOut(reason: OutReason): void {
    if (canChooseKeeper) chooseKeeper(reason);
    else recordExit(controller, { playerId: player.id, reason });
  }

  return (
    <>
      {canChooseKeeper && (
        <Button label={swapLabel} icon="hand-left" onPress={() => chooseKeeper()} />
      )}
      {!isKeeper && <SwapButtons controller={controller} player={player} />}
      <View className="flex-row gap-2.5">
        <Button
          label="Injured"
          icon="medkit"
          variant="danger"
          onPress={() => markOut('injured')}
          className="flex-1"
        />
        <Button
          label="Left early"
          icon="exit"
          variant="secondary"
          onPress={() => markOut('left')}
          className="flex-1"
        />
      </View>
    </>
  );
}

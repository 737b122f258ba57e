import type { ReactElement } from 'react';

import { ListCard, ListRow, Sheet } from '@/components/ui';
import {
  canBackdateRotation,
  getLineup,
  getNextRotation,
  hasKickedOff,
  isPeriodInProgress,
  isPlayOver,
  isRehearsal,
} from '@/game-state';
import { useAppNavigation } from '@/navigation';

import { openRotationSheet, requestEndGame } from '../../game-commands';
import { backdateTickOff } from '../../lineup-change';
import { useGameActions } from '../../use-game-actions';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController };

export function GameMenuSheet({ controller }: Props): ReactElement {
  const { game, nowMs, openSheet, closeSheet } = controller;
  const navigation = useAppNavigation();
  const { undo, endRehearsal } = useGameActions(controller);
  const next = getNextRotation(game, nowMs);

  function openScreen(routeName: 'GamePlan' | 'BenchDisplay'): void {
    closeSheet();
    navigation.navigate(routeName);
  }

  function runAction(action: () => void): void {
    closeSheet();
    action();
  }

  return (
    <Sheet title="Game menu" onClose={closeSheet}>
      <ListCard>
        <ListRow icon="list" title="View plan" onPress={() => openScreen('GamePlan')} />
        <ListRow
          icon="expand"
          title="Bench display"
          subtitle="Big enough to read from the field"
          accessibilityLabel="Bench display"
          onPress={() => openScreen('BenchDisplay')}
        />
        {next && (
          <ListRow
            icon="pencil"
            title="Change the next subs"
            onPress={() => openRotationSheet(controller, next)}
          />
        )}
        {getLineup(game).unavailable.length > 0 && !isPlayOver(game) && (
          <ListRow
            icon="person-add"
            title="Late or returning player"
            onPress={() => openSheet({ type: 'arrival' })}
          />
        )}
        {canBackdateRotation(game, nowMs) && (
          <ListRow
            icon="checkmark-done"
            title="The last subs were on time"
            showChevron={false}
            onPress={() => runAction(backdateTickOff)}
          />
        )}
        {!undo.disabled && (
          <ListRow
            icon={undo.icon}
            title={undo.label}
            showChevron={false}
            onPress={() => runAction(undo.onPress)}
          />
        )}
      </ListCard>
      <ListCard>
        {!isRehearsal(game) && (
          <ListRow icon="time" title="Set clock" onPress={() => openSheet({ type: 'setClock' })} />
        )}
        {isPeriodInProgress(game) && game.config.breaks !== 'none' && (
          <ListRow
            icon="play-skip-forward"
            title="End period now"
            onPress={() => openSheet({ type: 'endPeriod' })}
          />
        )}
        {isRehearsal(game) && (
          <ListRow
            icon={endRehearsal.icon}
            title={endRehearsal.label}
            showChevron={false}
            onPress={() => runAction(endRehearsal.onPress)}
          />
        )}
        {hasKickedOff(game) ? (
          <ListRow
            icon="flag"
            color="danger"
            title="End game"
            onPress={() => requestEndGame(controller)}
          />
        ) : (
          <ListRow
            icon="trash"
            color="danger"
            title="Cancel game"
            onPress={() => openSheet({ type: 'cancelGame' })}
          />
        )}
      </ListCard>
    </Sheet>
  );
}

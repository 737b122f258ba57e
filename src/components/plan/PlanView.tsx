import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { resetPlan, type Game, type Rotation } from '@/game-state';

import { disambiguateNames } from '../player-names';
import { ShareButton } from '../share';
import { ConfirmSheet, Screen, ScreenHeader } from '../ui';
import { RotationEditor } from './editor/RotationEditor';
import { formatPlanShareText } from './plan-share-text';
import { PlanList } from './PlanList';
import { useKeeperText } from '../keeper-text';

type PlanSheet = { type: 'editor'; rotation: Rotation } | { type: 'reset' };

type Props = {
  game: Game;
  /** The current time. It matters only while the clock is running. */
  nowMs?: number;
  subtitle: ReactNode;
  /** Receives the game after an edit or a reset. */
  onChange: (game: Game) => void;
  footer?: ReactNode;
  /** The caller's own open sheet. */
  sheet?: ReactNode;
};

/** The whole Plan screen, before and during a game. */
export function PlanView({
  game,
  nowMs = 0,
  subtitle,
  onChange,
  footer,
  sheet,
}: Props): ReactElement {
  const keeperText = useKeeperText();
  const [planSheet, setPlanSheet] = useState<PlanSheet>();
  const displayedGame = useMemo(
    () => ({ ...game, players: disambiguateNames(game.players) }),
    [game],
  );
  const openEditor = useCallback(
    (rotation: Rotation) => setPlanSheet({ type: 'editor', rotation }),
    [],
  );
  const openResetSheet = useCallback(() => setPlanSheet({ type: 'reset' }), []);

  function closeSheet(): void {
    setPlanSheet(undefined);
  }

  function applyChange(changedGame: Game): void {
    closeSheet();
    onChange({ ...changedGame, players: game.players });
  }

  function renderSheet(): ReactNode {
    switch (planSheet?.type) {
      case 'editor':
        return (
          <RotationEditor
            game={displayedGame}
            rotation={planSheet.rotation}
            onSave={applyChange}
            onClose={closeSheet}
          />
        );
      case 'reset':
        return (
          <ConfirmSheet
            title="Reset to automatic?"
            message="Your edits are dropped, and Evenbench plans the rotations still to come."
            confirmLabel="Reset plan"
            onConfirm={() => applyChange(resetPlan(game, Date.now()))}
            onClose={closeSheet}
          />
        );
      case undefined:
        return sheet;
    }
  }

  const shareButton = (
    <ShareButton
      label="Share plan"
      getText={() => formatPlanShareText(displayedGame, nowMs, keeperText)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Plan" subtitle={subtitle} trailing={shareButton} />}
      scrollable={false}
      footer={footer}
      sheet={renderSheet()}
    >
      <PlanList game={displayedGame} nowMs={nowMs} onEdit={openEditor} onReset={openResetSheet} />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/ui';
import { useAppNavigation } from '@/navigation';
import { useLimitGuard } from '@/subscription';
import { checkNewGame } from '@/team';

import { LineupNotice } from './LineupNotice';
import { preventsRotations } from '../../config/config-errors';
import { findLineupError } from '../../lineup/issues';
import { listAvailablePlayers } from '../../lineup/lineup';
import type { GameDraft } from '../../use-game-draft';

type Props = {
  draft: GameDraft;
  onOpenSheet: (type: 'attendance' | 'keeper') => void;
  onOpenSetup: () => void;
};

export function LineupFooter({ draft, onOpenSheet, onOpenSetup }: Props): ReactElement {
  const { team, config, lineup } = draft;
  const navigation = useAppNavigation();
  const runGuarded = useLimitGuard();
  // Game setup saves every edit, and a returning coach skips that screen.
  const isSetupInvalid = preventsRotations(config);

  function openPlan(): void {
    runGuarded(
      () => checkNewGame(team.id, listAvailablePlayers(lineup).length),
      () => navigation.navigate('Plan', { teamId: team.id }),
    );
  }

  return (
    <>
      {isSetupInvalid ? (
        <Notice
          tone="danger"
          title="Check the game setup"
          message="It leaves no time to make subs."
          action={{ label: 'Open', onPress: onOpenSetup }}
        />
      ) : (
        <LineupNotice draft={draft} onOpenSheet={onOpenSheet} />
      )}
      <Button
        label="Build plan"
        disabled={isSetupInvalid || findLineupError(lineup) !== undefined}
        onPress={openPlan}
      />
    </>
  );
}

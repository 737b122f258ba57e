import { useCallback, useState, type ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';
import type { ScreenProps } from '@/navigation';
import { getSport } from '@/team';

import { getKeeper } from '../../lineup/keepers';
import type { DraftPlayer } from '../../lineup/lineup';
import { useGameDraft } from '../../use-game-draft';
import { DraftLoadingScreen } from '../DraftLoadingScreen';
import { KeeperCard } from './KeeperCard';
import { LineupFooter } from './LineupFooter';
import { LineupSheet, type LineupSheetState } from './LineupSheet';
import { LineupShortcuts } from './LineupShortcuts';
import { SeasonOrderNote } from './SeasonOrderNote';
import { LineupList } from '../board/LineupList';

const TITLE = 'Lineup';

export function LineupScreen({ navigation, route }: ScreenProps<'Lineup'>): ReactElement {
  const draft = useGameDraft(route.params.teamId);
  const [sheet, setSheet] = useState<LineupSheetState>();
  const openPlayerSheet = useCallback(
    (player: DraftPlayer) => setSheet({ type: 'player', player }),
    [],
  );
  if (!draft) return <DraftLoadingScreen title={TITLE} />;

  const { team, season, config, lineup } = draft;
  const showsKeeperCard = getSport(team.sport).hasKeeper || getKeeper(lineup) !== undefined;
  const openSetup = (): void => navigation.popTo('GameSetup', route.params);

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle="Step 2 of 3 · drag to move" />}
      scrollable={false}
      footer={
        <LineupFooter
          draft={draft}
          onOpenSheet={(type) => setSheet({ type })}
          onOpenSetup={openSetup}
        />
      }
      sheet={
        sheet && <LineupSheet sheet={sheet} draft={draft} onClose={() => setSheet(undefined)} />
      }
    >
      <LineupList
        lineup={lineup}
        onChange={draft.setLineup}
        onSelectPlayer={openPlayerSheet}
        header={
          <>
            <LineupShortcuts
              draft={draft}
              onOpenAttendance={() => setSheet({ type: 'attendance' })}
              onOpenSetup={openSetup}
            />
            {season.gameCount > 0 && <SeasonOrderNote draft={draft} />}
          </>
        }
        footer={
          showsKeeperCard && (
            <KeeperCard
              lineup={lineup}
              config={config}
              onChangeConfig={draft.updateConfig}
              onChooseKeeper={(type) => setSheet({ type })}
            />
          )
        }
      />
    </Screen>
  );
}

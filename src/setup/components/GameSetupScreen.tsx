import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, Screen, ScreenHeader } from '@/components/ui';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import { useLimitGuard } from '@/subscription';
import { saveTeamConfig } from '@/team';

import { hasConfigError } from '../config/config-errors';
import { useFieldValidity } from '../config/use-field-validity';
import { discardExpiredDrafts } from '../draft-store';
import { fitField } from '../lineup/lineup';
import { useGameDraft, type GameDraft } from '../use-game-draft';
import { DraftLoadingScreen } from './DraftLoadingScreen';
import { GameFormatSection } from './GameFormatSection';
import { RotationSection } from './RotationSection';

const TITLE = 'Game setup';

function GameSetupForm({ draft }: { draft: GameDraft }): ReactElement {
  const navigation = useAppNavigation();
  const runGuarded = useLimitGuard();
  const { hasInvalidField, setFieldValidity } = useFieldValidity();
  const form = { draft, setFieldValidity };
  // A vacancy that was left in Lineup must not distort the preview.
  const lineup = useMemo(() => fitField(draft.lineup), [draft.lineup]);

  function openLineup(): void {
    Keyboard.dismiss();
    runGuarded(() => {
      // Edits are saved as they happen, but first values that were accepted unchanged are not.
      const limit = saveTeamConfig(draft.team.id, draft.config);
      if (!limit) navigation.navigate('Lineup', { teamId: draft.team.id });
      return limit;
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle="Step 1 of 3" />}
      footer={
        <Button
          label="Choose lineup"
          disabled={hasInvalidField || hasConfigError(draft.config, lineup)}
          onPress={openLineup}
        />
      }
    >
      <GameFormatSection form={form} />
      <RotationSection form={form} lineup={lineup} />
    </Screen>
  );
}

export function GameSetupScreen({ route }: ScreenProps<'GameSetup'>): ReactElement {
  const draft = useGameDraft(route.params.teamId);
  // This screen is mounted whenever a game is set up, also when the user starts at Lineup.
  useLayoutEffect(discardExpiredDrafts, []);
  return draft ? <GameSetupForm draft={draft} /> : <DraftLoadingScreen title={TITLE} />;
}

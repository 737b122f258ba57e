import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, FieldError, Screen, ScreenHeader } from '@/components/ui';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import { useLimitGuard } from '@/subscription';
import { saveTeamConfig } from '@/team';

import { hasConfigError } from '../../config/config-errors';
import { useFieldValidity } from '../../config/use-field-validity';
import { fitField } from '../../lineup/lineup';
import { useGameDraft, type GameDraft } from '../../use-game-draft';
import { DraftLoadingScreen } from '../DraftLoadingScreen';
import { GameFormatSection } from './GameFormatSection';
import { RotationSection } from './RotationSection';

const TITLE = 'Game setup';

type FormProps = { draft: GameDraft };

const GameSetupForm = memo(function GameSetupForm({ draft }: FormProps): ReactElement {
  const navigation = useAppNavigation();
  const runGuarded = useLimitGuard();
  const { hasInvalidField, setFieldValidity } = useFieldValidity();
  const form = { draft, setFieldValidity };
  // A vacancy that was left in Lineup must not distort the preview.
  const lineup = useMemo(() => fitField(draft.lineup), [draft.lineup]);
  const isConfigInvalid = hasConfigError(draft.config, lineup);

  function openLineup(): void {
    Keyboard.dismiss();
    // Edits are saved as they happen, but first values that were accepted unchanged are not.
    runGuarded(
      () => (draft.team.config ? undefined : saveTeamConfig(draft.team.id, draft.config)),
      () => navigation.navigate('Lineup', { teamId: draft.team.id }),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle="Step 1 of 3" />}
      footer={
        <>
          {isConfigInvalid && <FieldError message="Check the Rotations section to continue." />}
          <Button
            label="Choose lineup"
            disabled={hasInvalidField || isConfigInvalid}
            onPress={openLineup}
          />
        </>
      }
    >
      <GameFormatSection form={form} />
      <RotationSection form={form} lineup={lineup} />
    </Screen>
  );
});

export function GameSetupScreen({ route }: ScreenProps<'GameSetup'>): ReactElement {
  const currentDraft = useGameDraft(route.params.teamId);
  // Below Lineup, the form mounts and updates in background renders, which delay no tap.
  const deferredDraft = useDeferredValue<GameDraft | null>(currentDraft ?? null, null);
  const draft = useIsFocused() ? currentDraft : deferredDraft;
  return draft ? <GameSetupForm draft={draft} /> : <DraftLoadingScreen title={TITLE} />;
}

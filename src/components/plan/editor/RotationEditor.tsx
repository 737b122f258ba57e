import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { getRotationNumber, type Game, type Rotation } from '@/game-state';

import { AppText, Button, FieldError, Sheet } from '../../ui';
import { MinutesPreview } from './MinutesPreview';
import { PairFields } from './PairFields';
import { assignSlot, getCandidates, type PairSlot } from './rotation-draft';
import { SlotPicker } from './SlotPicker';
import { TimeField } from './TimeField';
import { useRotationDraft } from './use-rotation-draft';

type EditorStep = { type: 'form' } | { type: 'discard' } | { type: 'picker'; slot: PairSlot };

type DiscardPromptProps = { onDiscard: () => void; onCancel: () => void };

/** Replaces only the footer, so that text typed in the form stays mounted. */
function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps): ReactElement {
  return (
    <>
      <AppText role="alert" aria-live="polite" variant="strong" className="text-center">
        Discard your changes?
      </AppText>
      <View className="flex-row gap-2.5">
        <Button label="Keep editing" variant="secondary" onPress={onCancel} className="flex-1" />
        <Button label="Discard" variant="danger" onPress={onDiscard} className="flex-1" />
      </View>
    </>
  );
}

type Props = {
  game: Game;
  rotation: Rotation;
  onSave: (editedGame: Game) => void;
  onClose: () => void;
};

export function RotationEditor({ game, rotation, onSave, onClose }: Props): ReactElement {
  const { draft, isChanged, preview, previewMs, updateDraft, submitDraft } = useRotationDraft(
    game,
    rotation,
  );
  const [title] = useState(() => `Rotation ${getRotationNumber(game, rotation)}`);
  const [step, setStep] = useState<EditorStep>({ type: 'form' });
  const [isTimeValid, setIsTimeValid] = useState(true);
  const candidates = getCandidates(game, rotation.id);

  function showForm(): void {
    setStep({ type: 'form' });
  }

  function requestClose(): void {
    if (isChanged || !isTimeValid) setStep({ type: 'discard' });
    else onClose();
  }

  function saveDraft(): void {
    const result = submitDraft();
    if (result.ok) onSave(result.game);
  }

  if (step.type === 'picker') {
    const { pairIndex, side } = step.slot;
    const previewGame = preview.ok ? preview.game : game;
    const { dueSec } = previewGame.rotations.find(({ id }) => id === rotation.id) ?? rotation;
    return (
      <Sheet
        title={side === 'off' ? 'Who comes off?' : 'Who goes on?'}
        subtitle={`${title}, with the time played by then`}
        onClose={showForm}
      >
        <SlotPicker
          game={previewGame}
          nowMs={previewMs}
          dueSec={dueSec}
          side={side}
          players={candidates[side]}
          selectedId={draft.pairs[pairIndex]?.[side].id}
          onSelect={(player) => {
            updateDraft({ pairs: assignSlot(draft.pairs, step.slot, player) });
            showForm();
          }}
        />
      </Sheet>
    );
  }

  const saveFooter = (
    <>
      {!preview.ok && <FieldError message={preview.message} />}
      <Button
        label="Save rotation"
        disabled={!preview.ok || !isTimeValid}
        onPress={isChanged ? saveDraft : onClose}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      subtitle="Later rotations adjust to even it out."
      onClose={requestClose}
      footer={
        step.type === 'discard' ? (
          <DiscardPrompt onDiscard={onClose} onCancel={showForm} />
        ) : (
          saveFooter
        )
      }
    >
      <TimeField
        game={game}
        reading={draft.reading}
        onChange={(reading) => updateDraft({ reading })}
        onValidityChange={setIsTimeValid}
      />
      <PairFields
        pairs={draft.pairs}
        candidates={candidates}
        onChange={(pairs) => updateDraft({ pairs })}
        onSlotPress={(slot) => setStep({ type: 'picker', slot })}
      />
      {preview.ok && <MinutesPreview game={game} editedGame={preview.game} nowMs={previewMs} />}
    </Sheet>
  );
}

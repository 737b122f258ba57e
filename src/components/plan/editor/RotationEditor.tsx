import { useState, type ReactElement } from 'react';

import { getRotationNumber, type Game, type GamePlayer, type Rotation } from '@/game-state';

import { DiscardFooter, SaveFooter } from './EditorFooters';
import { MinutesPreview } from './MinutesPreview';
import { PairFields } from './PairFields';
import { assignSlot, getCandidates, type PairSlot } from './rotation-draft';
import { SlotPickerSheet } from './SlotPickerSheet';
import { TimeField } from './TimeField';
import { useRotationDraft } from './use-rotation-draft';
import { Sheet, TouchBlocker } from '../../ui';

type EditorStep = { type: 'form' } | { type: 'discard' } | { type: 'picker'; slot: PairSlot };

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
  const previewGame = preview.ok ? preview.game : game;

  function showForm(): void {
    setStep({ type: 'form' });
  }

  function requestClose(): void {
    if (isChanged || !isTimeValid) setStep({ type: 'discard' });
    else onClose();
  }

  function selectPlayer(slot: PairSlot, player: GamePlayer): void {
    updateDraft({ pairs: assignSlot(draft.pairs, slot, player) });
    showForm();
  }

  function saveDraft(): void {
    const result = submitDraft();
    if (result.ok) onSave(result.game);
  }

  if (step.type === 'picker') {
    return (
      <SlotPickerSheet
        game={previewGame}
        nowMs={previewMs}
        draft={draft}
        slot={step.slot}
        onSelect={(player) => selectPlayer(step.slot, player)}
        onClose={showForm}
      />
    );
  }

  const footer =
    step.type === 'discard' ? (
      <DiscardFooter onDiscard={onClose} onCancel={showForm} />
    ) : (
      <SaveFooter
        preview={preview}
        nowMs={previewMs}
        isTimeValid={isTimeValid}
        onSave={isChanged ? saveDraft : onClose}
      />
    );

  return (
    <>
      <Sheet
        title={title}
        subtitle="Any later rotations adjust to fit."
        onClose={requestClose}
        footer={footer}
      >
        <TimeField
          game={game}
          reading={draft.reading}
          onChange={(reading) => updateDraft({ reading })}
          onValidityChange={setIsTimeValid}
        />
        <PairFields
          pairs={draft.pairs}
          candidates={getCandidates(game, rotation.id)}
          onChange={(pairs) => updateDraft({ pairs })}
          onSlotPress={(slot) => setStep({ type: 'picker', slot })}
        />
        <MinutesPreview
          title={preview.ok ? 'Projected minutes' : 'Without this edit'}
          game={game}
          editedGame={previewGame}
          nowMs={previewMs}
        />
      </Sheet>
      {/* Removing a pair moves the next pair's button under the finger. */}
      <TouchBlocker key={draft.pairs.length} />
    </>
  );
}

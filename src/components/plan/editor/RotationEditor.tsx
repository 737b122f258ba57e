import { useState, type ReactElement } from 'react';

import { getRotationNumber, type Game, type Rotation } from '@/game-state';

import { MinutesPreview } from './MinutesPreview';
import { PairFields } from './PairFields';
import { assignSlot, getCandidates, type PairSlot } from './rotation-draft';
import { SlotPicker } from './SlotPicker';
import { TimeField } from './TimeField';
import { useRotationDraft } from './use-rotation-draft';
import { Sheet } from '../../ui';
import { DiscardFooter, SaveFooter } from './EditorFooters';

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
  const candidates = getCandidates(game, rotation.id);
  const previewGame = preview.ok ? preview.game : game;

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
        candidates={candidates}
        onChange={(pairs) => updateDraft({ pairs })}
        onSlotPress={(slot) => setStep({ type: 'picker', slot })}
      />
      <MinutesPreview game={game} editedGame={previewGame} nowMs={previewMs} />
    </Sheet>
  );
}

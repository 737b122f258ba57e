import { useState, type ComponentProps, type ReactElement } from 'react';

import { Sheet } from '@/components/ui';

import { DiscardSheet } from './DiscardSheet';

type Props = ComponentProps<typeof Sheet> & { isDirty: boolean; discardTitle?: string };

/** A Sheet that asks before it closes with unsaved input. The parent holds the form's values. */
export function FormSheet({
  isDirty,
  discardTitle = 'Discard your changes?',
  onClose,
  ...sheetProps
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <DiscardSheet
        title={discardTitle}
        onDiscard={onClose}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose} />;
}

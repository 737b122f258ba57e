import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';

type Props = { title: string; onDiscard: () => void; onClose: () => void };

export function DiscardSheet({ title, onDiscard, onClose }: Props): ReactElement {
  return (
    <ConfirmSheet
      title={title}
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

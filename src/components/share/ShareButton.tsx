import { useState, type ReactElement } from 'react';

import { useServices } from '@/services';

import { IconButton, showToast } from '../ui';

type Props = { label: string; getText: () => string };

/** Opens the system share sheet with the result of getText. */
export function ShareButton({ label, getText }: Props): ReactElement {
  const { share } = useServices();
  const [isSharing, setIsSharing] = useState(false);

  async function shareText(): Promise<void> {
    setIsSharing(true);
    try {
      await share.shareText(getText());
    } catch {
      showToast({ tone: 'danger', title: 'Couldn’t open sharing', message: 'Please try again.' });
    }
    setIsSharing(false);
  }

  return <IconButton icon="share-outline" label={label} disabled={isSharing} onPress={shareText} />;
}

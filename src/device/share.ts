import { Share } from 'react-native';

import type { ShareService } from '@/services';

export function createShareService(): ShareService {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}

import { Platform, Share, type ShareAction } from 'react-native';
import type { ShareSheet } from './share.types';

export const deviceShareSheet: ShareSheet = {
  async open(text) {
    try {
      // A browser resolves with nothing, and rejects with AbortError on cancel.
      const result: ShareAction | undefined = await Share.share({ message: text });
      // Android answers "shared" as its sheet opens, before the user has chosen or cancelled.
      if (Platform.OS === 'android') return 'unknown';
      return result?.action === 'dismissedAction' ? 'cancelled' : 'shared';
    } catch (error) {
      return error instanceof Error && error.name === 'AbortError' ? 'cancelled' : 'unavailable';
    }
  },
};

import type { Clipboard } from './clipboard.types';

// In a browser expo-clipboard can report success with nothing copied.
export const deviceClipboard: Clipboard = {
  copy: async (text) => navigator.clipboard.writeText(text),
};

import { deviceClipboard } from './clipboard/clipboard.adapter';
import { deviceHaptics } from './haptics/haptics.adapter';
import { deviceMail } from './mail/mail.adapter';
import type { Services } from './services';
import { deviceShareSheet } from './share/share.adapter';
import { deviceStorage } from './storage/storage.adapter';
import { screenToasts } from './toasts/toasts.adapter';

export const deviceServices: Services = {
  storage: deviceStorage,
  clipboard: deviceClipboard,
  mail: deviceMail,
  shareSheet: deviceShareSheet,
  haptics: deviceHaptics,
  toasts: screenToasts,
};

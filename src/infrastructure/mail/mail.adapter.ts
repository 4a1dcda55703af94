import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { Mail } from './mail.types';

export const deviceMail: Mail = {
  isAvailable: isAvailableAsync,
  async compose({ to, subject }) {
    await composeAsync({ recipients: [to], subject });
  },
};

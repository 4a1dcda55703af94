import { Linking } from 'react-native';
import type { Mail } from './mail.types';

// In a browser expo-mail-composer turns the subject's spaces into plus signs.
export const deviceMail: Mail = {
  // A page cannot ask whether a mail app exists.
  isAvailable: async () => true,
  compose: ({ to, subject }) =>
    Linking.openURL(`mailto:${to}?subject=${encodeURIComponent(subject)}`),
};

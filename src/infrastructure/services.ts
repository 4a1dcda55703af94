import { createContext, useContext } from 'react';
import type { Clipboard } from './clipboard/clipboard.types';
import type { Haptics } from './haptics/haptics.types';
import type { Mail } from './mail/mail.types';
import type { ShareSheet } from './share/share.types';
import type { KeyValueStorage } from './storage/storage.types';
import type { Toasts } from './toasts/toasts.types';

export interface Services {
  storage: KeyValueStorage;
  clipboard: Clipboard;
  mail: Mail;
  shareSheet: ShareSheet;
  haptics: Haptics;
  toasts: Toasts;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}

import { registerApp } from '@/app/register-app';
import type { MailDraft } from '@/src/infrastructure/mail/mail.types';
import { deviceServices } from '@/src/infrastructure/services.adapter';
import { createMailStandIn } from './mail.stand-in';

function logDraft(draft: MailDraft): void {
  console.info('Mail that would be sent:', JSON.stringify(draft));
}

registerApp({
  ...deviceServices,
  mail: createMailStandIn(process.env.EXPO_PUBLIC_DEV_MAIL === 'record' ? logDraft : undefined),
});

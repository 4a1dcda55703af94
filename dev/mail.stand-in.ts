import type { Mail, MailDraft } from '@/src/infrastructure/mail/mail.types';

/** A phone with no mail account or, given `record`, one that hands each draft to it. */
export function createMailStandIn(record?: (draft: MailDraft) => void): Mail {
  return {
    isAvailable: async () => record !== undefined,
    compose: async (draft) => record?.(draft),
  };
}

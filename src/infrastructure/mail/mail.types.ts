export interface MailDraft {
  to: string;
  subject: string;
}

export interface Mail {
  isAvailable(): Promise<boolean>;
  /** Opens the composer. Phones do not tell reliably whether anything was then sent. */
  compose(draft: MailDraft): Promise<void>;
}

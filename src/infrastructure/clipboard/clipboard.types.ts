export interface Clipboard {
  /** Resolves once the clipboard holds the text, and rejects when it does not. */
  copy(text: string): Promise<void>;
}

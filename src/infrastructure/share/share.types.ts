type ShareResult = 'shared' | 'cancelled' | 'unknown' | 'unavailable';

export interface ShareSheet {
  /** May never settle on iOS, so no screen waits for it. */
  open(text: string): Promise<ShareResult>;
}

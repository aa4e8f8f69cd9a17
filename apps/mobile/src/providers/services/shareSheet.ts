export type ShareSheet = {
  /** Opens the system's share sheet. Rejects only if it cannot be opened. */
  shareText(text: string): Promise<void>;
};

/** `message` must hold no position, tile number, track, name, share code or receipt. */
export type Logger = {
  /** An expected failure, such as a request without signal. */
  warn(message: string, error?: unknown): void;
  /** A defect, or a failure that affects stored data. */
  error(message: string, error?: unknown): void;
  /** The entries, newest first. */
  exportText(): Promise<string>;
};

export type FileRequest = {
  url: string;
  path: string;
  isWhole: (bytes: Uint8Array) => boolean;
};

/** A directory of map files. Paths are relative to it. */
export type TileFiles = {
  /** A "file:" URL. Braces in the path stay as they are. */
  urlOf(path: string): string;
  /**
   * Resolves to the file's size. Only a whole file is put at the path: otherwise it rejects with
   * a `Failure`, and what was there stays.
   */
  download(request: FileRequest, signal: AbortSignal): Promise<number>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array | null>;
  /** A URI that an `Image` can show, or null if there is no such file. */
  imageUri(path: string): Promise<string | null>;
  hasDirectory(path: string): Promise<boolean>;
  /** False for an empty file too, which a power cut can leave. */
  exists(path: string): Promise<boolean>;
  /** Removes files and whole directories in the given order. Missing ones are skipped. */
  remove(paths: string[]): Promise<void>;
  getFreeBytes(): number;
};

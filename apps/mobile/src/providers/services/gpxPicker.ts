export type PickedFile = {
  name: string;
  sizeBytes: number;
  read(): Promise<Uint8Array>;
  /** Deletes the app's own copy, if picking made one. */
  release(): void;
};

export type GpxPicker = {
  /** Resolves to null if the user cancels. Nothing is read yet. */
  pick(): Promise<PickedFile | null>;
};

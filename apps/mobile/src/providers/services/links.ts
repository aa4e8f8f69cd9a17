import type { PickedFile } from "./gpxPicker";

/** Untrusted input from another app. */
export type IncomingLink =
  | { kind: "url"; url: string }
  /** `open` throws if the file is gone. `defaultName` is for a file that comes without a name. */
  | { kind: "file"; open(defaultName: string): PickedFile };

export type Links = {
  /** Also reports the link that launched the app. */
  subscribe(onLink: (link: IncomingLink) => void): () => void;
};

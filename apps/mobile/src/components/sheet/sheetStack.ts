import type { ReactNode } from "react";
import { createStore } from "zustand";

export type SheetEntry = {
  id: string;
  title: string;
  content: ReactNode;
  hasUnsavedText: boolean;
  onClose: () => void;
  /** A drag or Android's back button, while the sheet cannot be dismissed. */
  onDismissAttempt: () => void;
};

/** The mounted `Sheet`s. The last one is in front. */
export const sheetStack = createStore<SheetEntry[]>(() => []);

export function upsertSheet(entry: SheetEntry): void {
  sheetStack.setState(
    (entries) =>
      entries.some(({ id }) => id === entry.id)
        ? entries.map((other) => (other.id === entry.id ? entry : other))
        : [...entries, entry],
    true,
  );
}

export function removeSheet(id: string): void {
  sheetStack.setState(
    (entries) => entries.filter((entry) => entry.id !== id),
    true,
  );
}

import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { NativeSheet } from "./NativeSheet";
import { sheetStack } from "./sheetStack";

/**
 * Shows every `Sheet`. On iOS a native sheet that unmounts while presented stays on screen, so the
 * app has a single one. It mounts on first use, which keeps its library out of the launch.
 */
export function SheetHost(): ReactNode {
  const entries = useStore(sheetStack);
  const isOpen = entries.length > 0;
  // The last content stays visible while the sheet slides away.
  const [lastEntries, setLastEntries] = useState(entries);
  if (isOpen && entries !== lastEntries) setLastEntries(entries);

  const frontEntry = lastEntries.at(-1);
  return (
    frontEntry && (
      <NativeSheet
        entries={lastEntries}
        frontEntry={frontEntry}
        isOpen={isOpen}
      />
    )
  );
}

import { createContext } from "react";

export type SheetPhase =
  "presenting" | "presented" | "dismissing" | "dismissed";

/** Null outside a sheet. */
export const SheetPhaseContext = createContext<SheetPhase | null>(null);

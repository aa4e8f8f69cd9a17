import type { Tour } from "@lavina/domain";
import { useStore } from "zustand";
import { useTour } from "./hooks";
import { useToursStore } from "./store";

export function useActiveTour(): Tour | null {
  return useTour(useStore(useToursStore().activeId));
}

export function useIsActive({ id }: Tour): boolean {
  return useStore(useToursStore().activeId, (activeId) => activeId === id);
}

export function useActiveTourRegionIds(): string[] | undefined {
  return useActiveTour()?.crossing?.regionIds;
}

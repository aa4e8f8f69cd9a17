import { useCallback } from "react";
import { useServices, type HapticEffect } from "../providers";

export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics, logger } = useServices();
  return useCallback(
    (effect) =>
      void haptics
        .play(effect)
        .catch((error: unknown) =>
          logger.warn(`Haptic effect failed: ${effect}`, error),
        ),
    [haptics, logger],
  );
}

import { HOUR_MS, WEATHER_HOURS } from "@lavina/domain";
import { useCallback, useState } from "react";
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export type Cursor = {
  hour: number;
  /** `hour` on the UI thread, where it follows a drag without waiting for a render. */
  animatedHour: DerivedValue<number>;
  /** A worklet, callable from either thread. */
  pickHour(hour: number): void;
};

function clampHour(hour: number): number {
  "worklet";
  return Math.max(0, Math.min(WEATHER_HOURS - 1, Math.floor(hour)));
}

/** Stores a time, not an index, so that the cursor keeps its hour when `startMs` changes. */
export function useCursor(startMs: number, nowMs: number): Cursor {
  const [pickedMs, setPickedMs] = useState<number | null>(null);
  const sharedPickedMs = useSharedValue<number | null>(null);

  const pickHour = useCallback(
    (hour: number) => {
      "worklet";
      const timeMs = startMs + clampHour(hour) * HOUR_MS;
      sharedPickedMs.set(timeMs);
      scheduleOnRN(setPickedMs, timeMs);
    },
    [startMs, sharedPickedMs],
  );

  return {
    hour: clampHour(((pickedMs ?? nowMs) - startMs) / HOUR_MS),
    animatedHour: useDerivedValue(() =>
      clampHour(((sharedPickedMs.get() ?? nowMs) - startMs) / HOUR_MS),
    ),
    pickHour,
  };
}

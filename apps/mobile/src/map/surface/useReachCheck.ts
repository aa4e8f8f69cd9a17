import { SECOND_MS } from "@lavina/domain";
import { useEffect } from "react";
import { refreshIfOlder } from "../../lib";
import { useMapStore } from "../store";

const ANSWER_COUNTS_FOR_MS = 10 * SECOND_MS;

/**
 * Makes sure that the institute has just answered whenever a map asks it for other tiles, and once
 * more soon after, in case the signal went while they were loading.
 */
export function useReachCheck(camera: unknown, layers: unknown): void {
  const { catalogue } = useMapStore();
  useEffect(() => {
    const check = (): void =>
      void refreshIfOlder(catalogue, ANSWER_COUNTS_FOR_MS);
    check();
    const timer = setTimeout(check, ANSWER_COUNTS_FOR_MS + SECOND_MS);
    return () => clearTimeout(timer);
  }, [catalogue, camera, layers]);
}

import type { LatLon } from "@lavina/domain";
import { useState } from "react";
import { useGps, usePosition } from "../../hooks";
import { usePositionStore } from "../../lib";

export type Locating = {
  /** A new object for each time that the map should centre on the user. */
  centre: LatLon | null;
  isWaitingForFix: boolean;
  isHintClosed: boolean;
  locate(): void;
  closeHint(): void;
};

/** A tap asks for permission, and centres the map as soon as there is a fix, even after a trip to the settings. */
export function useLocate(): Locating {
  const position = usePositionStore();
  const { access, fix } = usePosition((state) => state);
  const [centre, setCentre] = useState<LatLon | null>(null);
  const [isWanted, setWanted] = useState(false);
  const [isHintClosed, setHintClosed] = useState(false);
  useGps();

  if (isWanted && fix) {
    setWanted(false);
    setCentre({ lat: fix.lat, lon: fix.lon });
  }

  return {
    centre,
    isWaitingForFix: isWanted && access === "granted",
    isHintClosed,
    locate() {
      setWanted(true);
      setHintClosed(false);
      void position.requestAccess();
    },
    closeHint: () => setHintClosed(true),
  };
}

import {
  blankSamples,
  bulletinOnTrack,
  checklistUnder,
  scaledTo,
  unpackSamples,
  type BulletinOnTrack,
  type Checklist,
  type Tour,
  type TrackPoint,
  type TrackSample,
} from "@lavina/domain";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useBulletin } from "../bulletin";
import { startAutoRefresh } from "../lib";
import { useServices } from "../providers";
import { useToursStore } from "./store";
import { isTooLongToSample } from "./survey";

export function useTour(id: string | null): Tour | null {
  return useStore(
    useToursStore().shelf,
    ({ tours }) => tours.find((tour) => tour.id === id) ?? null,
  );
}

/** Derived from the issue on screen, so that old ticks vanish even if storing that fails. */
export function useChecklist({ checklist }: Tour): Checklist {
  const issuedAt = useBulletin().issue?.validity?.issuedAt ?? null;
  return checklistUnder(checklist, issuedAt);
}

/** A track and what lies under it. Until `isSampled`, the samples know only where they are. */
export type Ground = {
  track: TrackPoint[][];
  samples: TrackSample[][];
  isSampled: boolean;
};

type Loading<Value> = Value | "loading" | "lost";

/** Reads a tour's track, and keeps asking for its samples until they are there. */
export function useGround(tour: Tour | null): Loading<Ground> {
  const { survey } = useToursStore();
  const { connectivity } = useServices();
  const { id = "", distanceM = 0 } = tour ?? {};
  const terrain = survey.terrainOf(id);
  const packed = useStore(terrain, ({ cached }) => cached?.value.samples);
  const trackRevision = useStore(survey.trackRevision);
  const [read, setRead] = useState<{
    id: string;
    track: TrackPoint[][] | null;
  }>();
  const track = read?.id === id ? read.track : undefined;

  useEffect(() => {
    if (!id) return;
    let isCurrent = true;
    void Promise.all([survey.readTrack(id), terrain.restore()]).then(
      ([track]) => isCurrent && setRead({ id, track }),
    );
    return () => {
      isCurrent = false;
    };
  }, [survey, terrain, id, trackRevision]);

  const isAsking = Boolean(
    tour && track && !packed && !isTooLongToSample(tour),
  );
  useEffect(
    () => (isAsking ? startAutoRefresh(terrain, connectivity) : undefined),
    [isAsking, terrain, connectivity],
  );

  return useMemo(() => {
    if (!track) return track === null ? "lost" : "loading";
    const samples = packed ? unpackSamples(packed) : blankSamples(track);
    return {
      track,
      samples: scaledTo(samples, distanceM),
      isSampled: Boolean(packed),
    };
  }, [track, packed, distanceM]);
}

/** A tour's ground with the current bulletin laid on it. */
export type RatedGround = Ground & BulletinOnTrack;

export function useRatedGround(tour: Tour): Loading<RatedGround> {
  const ground = useGround(tour);
  const { regionAt } = useBulletin();
  return useMemo(
    () =>
      typeof ground === "string"
        ? ground
        : { ...ground, ...bulletinOnTrack(ground.samples, regionAt) },
    [ground, regionAt],
  );
}

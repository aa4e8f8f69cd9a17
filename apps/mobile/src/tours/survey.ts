import {
  bordersIdOf,
  crossingOf,
  Failure,
  MAX_SAMPLED_TRACK_M,
  packSamples,
  packTrack,
  unpackSamples,
  unpackTrack,
  withTerrain,
  type Crossing,
  type FailureCause,
  type RegionShape,
  type Tour,
  type TrackPoint,
} from "@lavina/domain";
import pLimit from "p-limit";
import { createStore } from "zustand";
import type { BulletinStore } from "../bulletin";
import {
  createQuery,
  refreshIfOlder,
  type ReadonlyStore,
  type Query,
  type StoreContext,
} from "../lib";
import type { PackedTerrain, TourRows } from "./rows";
import type { Shelf } from "./shelf";

/** After one of these, asking about the next tour is pointless. */
const INSTITUTE_IS_AWAY: (FailureCause | null)[] = [
  "unreachable",
  "timeout",
  "busy",
];

/** Finds out what a track does not say itself: its regions and its ground. */
export type Survey = {
  /** Null if the track is lost or out of reach, which storage has told the user. */
  readTrack(id: string): Promise<TrackPoint[][] | null>;
  writeTrack(id: string, track: TrackPoint[][]): Promise<void>;
  /** Increments after each `writeTrack`, so that mounted screens reload a repaired track. */
  trackRevision: ReadonlyStore<number>;
  terrainOf(id: string): Query<PackedTerrain>;
  /** Null while no borders are held. */
  bordersId(): string | null;
  crossing(track: TrackPoint[][]): Crossing | null;
  /** Finds the regions of tours that were imported without borders, or under other ones. */
  locateTours(): Promise<void>;
  /** Asks about each tour whose samples are not stored. */
  sampleTours(): Promise<void>;
};

export function isTooLongToSample({ distanceM }: Tour): boolean {
  return distanceM > MAX_SAMPLED_TRACK_M;
}

export function createSurvey(
  { institute, logger }: StoreContext,
  bulletin: BulletinStore,
  rows: TourRows,
  shelf: Shelf,
): Survey {
  const terrains = new Map<string, Query<PackedTerrain>>();
  const bordersIds = new WeakMap<RegionShape[], string>();
  const oneLocatingAtATime = pLimit(1);
  const trackRevision = createStore<number>(() => 0);

  const readTrack: Survey["readTrack"] = (id) =>
    rows
      .track(id)
      .read()
      .then(
        (packed) => (packed ? unpackTrack(packed) : null),
        () => null,
      );

  function createTerrain(id: string): Query<PackedTerrain> {
    const terrain = createQuery({
      row: rows.terrain(id),
      logger,
      async fetchValue(_, signal) {
        const track = await readTrack(id);
        if (!track) throw new Failure("unreadable", "Row tourTrack is missing");
        const reply = await institute.getTrackTerrain(track, { signal });
        return {
          slopeShares: reply.slopeShares,
          samples: packSamples(reply.segments),
        };
      },
    });
    terrain.subscribe(({ cached }) => cached && void adopt(id, cached.value));
    terrains.set(id, terrain);
    return terrain;
  }

  function adopt(
    id: string,
    { slopeShares, samples }: PackedTerrain,
  ): Promise<boolean> {
    return shelf.update(id, (tour) =>
      tour.slopeShares
        ? tour
        : withTerrain(tour, { slopeShares, segments: unpackSamples(samples) }),
    );
  }

  const survey: Survey = {
    readTrack,
    async writeTrack(id, track) {
      await rows.track(id).write(packTrack(track));
      trackRevision.setState((revision) => revision + 1);
    },
    trackRevision,
    terrainOf: (id) => terrains.get(id) ?? createTerrain(id),

    bordersId() {
      const shapes = bulletin.shapes.getState().cached?.value.shapes;
      if (!shapes) return null;
      const id = bordersIds.get(shapes) ?? bordersIdOf(shapes);
      bordersIds.set(shapes, id);
      return id;
    },

    crossing(track) {
      const bordersId = survey.bordersId();
      const { regionAt } = bulletin.index.getState();
      return bordersId ? crossingOf(track, regionAt, bordersId) : null;
    },

    locateTours: () =>
      oneLocatingAtATime(async () => {
        await shelf.restore();
        for (const { id, crossing: held } of shelf.getState().tours) {
          const bordersId = survey.bordersId();
          if (!bordersId || bordersId === held?.bordersId) continue;
          const track = await readTrack(id);
          const crossing = track && survey.crossing(track);
          if (crossing)
            await shelf.update(id, (tour) => ({ ...tour, crossing }));
        }
      }),

    async sampleTours() {
      await shelf.restore();
      const sampledIds = new Set(await rows.sampledIds().catch(() => []));
      for (const tour of shelf.getState().tours) {
        const isComplete = tour.slopeShares && sampledIds.has(tour.id);
        if (isComplete || isTooLongToSample(tour)) continue;
        const terrain = survey.terrainOf(tour.id);
        await refreshIfOlder(terrain, Infinity);
        const { cached, failure } = terrain.getState();
        if (cached) await adopt(tour.id, cached.value);
        else if (INSTITUTE_IS_AWAY.includes(failure)) return;
      }
    },
  };
  return survey;
}

import {
  analyzeTour,
  bordersIdOf,
  Failure,
  getTourGridPath,
  isTooLongToSample,
  listTiles,
  NO_TILES,
  packSamples,
  packTrack,
  planTourGrids,
  tilesOutside,
  uniteTiles,
  unpackSamples,
  unpackTrack,
  type AnalysisInputs,
  type FailureCause,
  type RegionShape,
  type TileSet,
  type Tour,
  type TrackPoint,
  type TrackTerrain,
} from "@lavina/domain";
import pLimit from "p-limit";
import { createStore } from "zustand";
import type { BulletinStore } from "../bulletin";
import {
  createQuery,
  type Query,
  type ReadonlyStore,
  type StoreContext,
} from "../lib";
import {
  downloadTourGrids,
  measureTourGridBytes,
  readTourGrids,
} from "./gridFiles";
import type { TourRepository } from "./repository";
import type { TourRows } from "./rows";

/** After one of these, a request for the next tour would fail too. */
const CONNECTION_FAILURES: (FailureCause | null)[] = [
  "unreachable",
  "timeout",
  "busy",
  "loginPage",
];

/** Downloads the terrain along each tour, and keeps the tour's `analysis` up to date. */
export type TrackAnalysisService = {
  /** Null if the track is damaged or unreadable, which storage has told the user. */
  readTrack(id: string): Promise<TrackPoint[][] | null>;
  writeTrack(id: string, track: TrackPoint[][]): Promise<void>;
  readTerrain(id: string): Promise<TrackTerrain | null>;
  /** By tour id. Increments when a track or its terrain is written, so that screens reload them. */
  revisions: ReadonlyStore<Record<string, number>>;
  getBorders(): AnalysisInputs["borders"];
  /** Analyzes the tours that have no analysis, or one under other borders. Needs no network. */
  updateStaleAnalyses(): Promise<void>;
  updateAnalysis(id: string): Promise<boolean>;
  /** Refreshing it downloads the tour's missing samples and grids. */
  getDownload(id: string): Query<null>;
  downloadMissingTerrain(firstId: string | null): Promise<void>;
  measureGridBytes(): Promise<number>;
  /** For a deleted tour. Keeps the grids that other tours use. */
  removeTerrain(id: string): Promise<void>;
};

export function createTrackAnalysisService(
  context: StoreContext,
  bulletin: BulletinStore,
  rows: TourRows,
  repository: TourRepository,
): TrackAnalysisService {
  const { institute, logger, tileFiles } = context;
  const downloads = new Map<string, Query<null>>();
  const bordersIds = new WeakMap<RegionShape[], string>();
  const revisions = createStore<Record<string, number>>(() => ({}));
  // An analysis of older inputs must not be stored after one of newer inputs.
  const runSerially = pLimit(1);

  const findTour = (id: string): Tour | undefined =>
    repository.getState().tours.find((tour) => tour.id === id);

  function getUsedGridTiles(): TileSet {
    return uniteTiles(
      repository
        .getState()
        .tours.map(({ analysis }) => analysis?.gridTiles ?? NO_TILES),
    );
  }

  function incrementRevision(id: string): void {
    revisions.setState((state) => ({ [id]: (state[id] ?? 0) + 1 }));
  }

  const readTrack: TrackAnalysisService["readTrack"] = (id) =>
    rows
      .track(id)
      .read()
      .then(
        (packed) => (packed ? unpackTrack(packed) : null),
        () => null,
      );

  async function readTerrain(id: string): Promise<TrackTerrain | null> {
    const entry = await rows.terrain(id).read();
    if (!entry) return null;
    const { slopeShares, samples } = entry.value;
    return { slopeShares, segments: unpackSamples(samples) };
  }

  function getBorders(): AnalysisInputs["borders"] {
    const shapes = bulletin.shapes.getState().cached?.value.shapes;
    if (!shapes) return null;
    const id = bordersIds.get(shapes) ?? bordersIdOf(shapes);
    bordersIds.set(shapes, id);
    return { id, regionAt: bulletin.index.getState().regionAt };
  }

  function isAnalysisStale({ analysis, crossing }: Tour): boolean {
    const borders = getBorders();
    return (
      !analysis || (borders !== null && borders.id !== crossing?.bordersId)
    );
  }

  async function storeAnalysis(id: string): Promise<boolean> {
    const track = await readTrack(id);
    if (!track) return false;
    const gridTiles = findTour(id)?.analysis?.gridTiles ?? planTourGrids(track);
    const inputs: AnalysisInputs = {
      track,
      gridTiles,
      terrain: await readTerrain(id),
      ...(await readTourGrids(context, gridTiles)),
      borders: getBorders(),
    };
    return repository.update(id, (tour) => analyzeTour(tour, inputs));
  }

  async function updateAnalysisOrThrow(id: string): Promise<void> {
    if (!(await runSerially(storeAnalysis, id)))
      throw new Failure("notSaved", "Row tours: analysis could not be stored");
  }

  async function downloadSamples(
    tour: Tour,
    track: TrackPoint[][],
    signal: AbortSignal,
  ): Promise<void> {
    const row = rows.terrain(tour.id);
    const isStored = Boolean(await row.read());
    if (isTooLongToSample(tour) || (isStored && tour.slopeShares)) return;
    if (!isStored) {
      const reply = await institute.getTrackTerrain(track, { signal });
      const { slopeShares, segments } = reply;
      const value = { slopeShares, samples: packSamples(segments) };
      await row.write({ value, fetchedAtMs: Date.now() });
      incrementRevision(tour.id);
    }
    await updateAnalysisOrThrow(tour.id);
  }

  async function downloadGrids(
    { id, analysis }: Tour,
    track: TrackPoint[][],
    signal: AbortSignal,
  ): Promise<void> {
    if (analysis?.hasAllGrids) return;
    const gridTiles = analysis?.gridTiles ?? planTourGrids(track);
    await downloadTourGrids(context, gridTiles, signal);
    await updateAnalysisOrThrow(id);
  }

  async function downloadTerrain(
    id: string,
    signal: AbortSignal,
  ): Promise<null> {
    const track = await readTrack(id);
    const tour = findTour(id);
    if (!tour || !track)
      throw new Failure("unreadable", "Row tourTrack is missing");
    // Either part is useful alone, so the failure of one must not stop the other.
    const results = await Promise.allSettled([
      downloadSamples(tour, track, signal),
      downloadGrids(tour, track, signal),
    ]);
    for (const result of results)
      if (result.status === "rejected") throw result.reason;
    return null;
  }

  function getDownload(id: string): Query<null> {
    const download =
      downloads.get(id) ??
      createQuery<null>({
        logger,
        fetchValue: (_, signal) => downloadTerrain(id, signal),
      });
    downloads.set(id, download);
    return download;
  }

  return {
    readTrack,
    async writeTrack(id, track) {
      await rows.track(id).write(packTrack(track));
      incrementRevision(id);
    },
    readTerrain,
    revisions,
    getBorders,
    getDownload,
    updateAnalysis: (id) => runSerially(storeAnalysis, id),

    async updateStaleAnalyses() {
      await repository.restore();
      for (const { id } of repository.getState().tours.filter(isAnalysisStale))
        await runSerially(async () => {
          const tour = findTour(id);
          if (tour && isAnalysisStale(tour)) await storeAnalysis(id);
        });
    },

    async downloadMissingTerrain(firstId) {
      await repository.restore();
      const sampledIds = new Set(await rows.sampledIds().catch(() => []));
      const isComplete = (tour: Tour): boolean =>
        isTooLongToSample(tour) ||
        Boolean(
          tour.slopeShares &&
          sampledIds.has(tour.id) &&
          tour.analysis?.hasAllGrids,
        );
      const ids = repository
        .getState()
        .tours.flatMap((tour) => (isComplete(tour) ? [] : tour.id))
        .sort((a, b) => Number(b === firstId) - Number(a === firstId));
      for (const download of ids.map(getDownload)) {
        await download.refresh();
        if (CONNECTION_FAILURES.includes(download.getState().failure)) return;
      }
    },

    async measureGridBytes() {
      await repository.restore();
      return measureTourGridBytes(context, getUsedGridTiles());
    },

    async removeTerrain(id) {
      await downloads.get(id)?.clear();
      const track = await readTrack(id);
      const usedTiles = getUsedGridTiles();
      const unusedTiles = tilesOutside(planTourGrids(track ?? []), usedTiles);
      await tileFiles.remove(listTiles(unusedTiles).map(getTourGridPath));
      await rows.terrain(id).remove();
    },
  };
}

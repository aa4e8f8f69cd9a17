import {
  activityOf,
  countElevations,
  getFailureCause,
  Failure,
  GpxRefusal,
  isoTime,
  MAX_GPX_BYTES,
  newTour,
  readGpx,
  readShareCode,
  type GpxTrack,
  type Tour,
  type TourOrigin,
  type TrackPoint,
} from "@lavina/domain";
import type { LimitFunction } from "p-limit";
import type { TranslationKey } from "../i18n";
import type { StoreContext } from "../lib";
import type { PickedFile } from "../providers";
import type { TrackAnalysisService } from "./analysisService";
import type { TourRepository } from "./repository";
import type { TourRows } from "./rows";

/** The tour to open, or why nothing was stored. Null if the user cancelled. */
export type ImportResult =
  { tourId: string } | { error: TranslationKey } | null;

export type Importer = {
  /** Opens the file picker. */
  importGpx(): Promise<ImportResult>;
  /** Imports a file from another source, with the picker's limits, and releases it. */
  importFile(file: PickedFile): Promise<ImportResult>;
  importCode(text: string, signal?: AbortSignal): Promise<ImportResult>;
};

const GPX_NOTICES = [
  "hasUnusedRoute",
  "hasSeveralTracks",
  "hasRepeatedTrack",
  "hasStrayFixes",
] as const;

async function readFile(file: PickedFile): Promise<GpxTrack> {
  try {
    if (file.sizeBytes > MAX_GPX_BYTES) throw new GpxRefusal("tooLarge");
    return readGpx(await file.read());
  } finally {
    file.release();
  }
}

export function createImporter(
  { gpxPicker, institute, logger, notices }: StoreContext,
  rows: TourRows,
  repository: TourRepository,
  analysis: TrackAnalysisService,
  runExclusively: LimitFunction,
): Importer {
  async function addTour(tour: Tour, track: TrackPoint[][]): Promise<void> {
    // The track row is written first, so that no listed tour lacks one.
    await analysis.writeTrack(tour.id, track);
    if (await repository.put(tour.id, () => tour)) return;
    await rows.track(tour.id).remove();
    throw new Failure("notSaved", "Row tours could not be written");
  }

  /** Takes the new track if the stored one is damaged or has fewer elevations. */
  async function updateTour(
    { id, distanceM, heights }: Tour,
    track: TrackPoint[][],
  ): Promise<void> {
    const stored = await analysis.readTrack(id);
    if (
      stored &&
      countElevations(stored.flat()) >= countElevations(track.flat())
    )
      return notices.show("tours.import.alreadyHeld");
    // The track row is written last, so that an interrupted update can be repeated.
    const figures = { distanceM, heights, analysis: null };
    if (!(await repository.update(id, (tour) => ({ ...tour, ...figures }))))
      throw new Failure("notSaved", "Row tours could not be written");
    await analysis.writeTrack(id, track);
    notices.show("tours.import.updated");
  }

  async function storeTour(
    segments: TrackPoint[][],
    origin: TourOrigin,
  ): Promise<ImportResult> {
    const createdAt = isoTime(Date.now());
    const { tour, track } = newTour(segments, { ...origin, createdAt });
    const { id } = tour;
    if (!(await repository.put(id, (stored) => stored)))
      throw new Failure("unreadable", "Row tours could not be read");
    if (repository.getState().tours.some((stored) => stored.id === id))
      await updateTour(tour, track);
    else await addTour(tour, track);

    // The analysis looks for each grid file, which must not delay opening the tour.
    void analysis
      .updateAnalysis(id)
      .then(() => analysis.downloadMissingTerrain(id));
    return { tourId: id };
  }

  async function importGpxFrom(
    getFile: () => Promise<PickedFile | null>,
  ): Promise<ImportResult> {
    try {
      const file = await getFile();
      if (!file) return null;
      const track = await readFile(file);
      const result = await runExclusively(storeTour, track.segments, {
        name: track.name ?? file.name.replace(/(.)\.(gpx|xml)$/i, "$1"),
        activity: activityOf(track.activityType),
        source: "gpx",
      });
      for (const flag of GPX_NOTICES)
        if (track[flag]) notices.show(`tours.import.notice.${flag}`);
      return result;
    } catch (error) {
      logger.warn("GPX import failed", error);
      if (error instanceof Failure)
        return { error: `common.failure.${error.reason}` };
      const cause = error instanceof GpxRefusal ? error.reason : "notOpened";
      return { error: `tours.import.refused.${cause}` };
    }
  }

  return {
    importGpx: () => importGpxFrom(() => gpxPicker.pick()),
    importFile: (file) => importGpxFrom(async () => file),

    async importCode(text, signal) {
      const code = readShareCode(text);
      if (!code) return { error: "tours.code.malformed" };
      try {
        const shared = await institute.getSharedTour(code, { signal });
        return await runExclusively(storeTour, shared.segments, {
          name: shared.name?.trim() || code,
          activity: shared.activity ?? "skiTour",
          source: "platformCode",
        });
      } catch (error) {
        logger.warn("Share code import failed", error);
        if (error instanceof GpxRefusal) return { error: "tours.code.noTrack" };
        const cause = getFailureCause(error);
        if (cause === "notFound") return { error: "tours.code.unknown" };
        return cause === "cancelled"
          ? null
          : { error: `common.failure.${cause}` };
      }
    },
  };
}

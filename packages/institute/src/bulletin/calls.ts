import {
  groupByText,
  plainText,
  type BulletinRegion,
  type Forecast,
  type Issue,
  type Language,
  type MultiPolygon,
  type RegionShape,
} from "@lavina/domain";
import type { CallOptions, Http, Tagged } from "../http";
import { WireReply } from "./caaml";
import { readIssue } from "./issue";
import { WireLakes, WireRegionShapes } from "./shapes";

export type RegionShapes = Tagged<{ shapes: RegionShape[] }>;
export type Lakes = Tagged<{ lakes: MultiPolygon[] }>;
export type Bulletin = Omit<Issue, "regions"> & { regions: BulletinRegion[] };

type Conditional<Value> = CallOptions & { held?: Value | null };

export type BulletinCalls = {
  getIssue(
    lang: Language,
    options?: Conditional<Tagged<Issue>>,
  ): Promise<Tagged<Issue>>;
  getRegionShapes(options?: Conditional<RegionShapes>): Promise<RegionShapes>;
  getLakes(options?: Conditional<Lakes>): Promise<Lakes>;
  /** The issue and its shapes in one go. A region whose shape can't be had has no polygon. */
  getBulletin(lang: Language, options?: CallOptions): Promise<Bulletin>;
};

function toBulletinRegion(
  forecast: Forecast,
  shape: RegionShape | undefined,
): BulletinRegion {
  const texts = groupByText(forecast.problemDetails).flatMap(
    (group) => group.text,
  );
  return {
    ...forecast,
    name: forecast.name || (shape?.name ?? ""),
    polygon: shape?.polygon ?? null,
    text: plainText([...forecast.summary, ...texts]),
  };
}

export function bulletinCalls(http: Http): BulletinCalls {
  const calls: BulletinCalls = {
    getIssue: (lang, { held, signal } = {}) =>
      http.getIfChanged(
        `/api/bulletin/caaml/${lang}/json`,
        WireReply,
        (bulletins, etag) => {
          const { issue, holdsLaterBulletins } = readIssue(
            bulletins,
            lang,
            Date.now(),
          );
          // The same bytes will mean another issue later, so "not modified" must not be asked.
          return { ...issue, etag: holdsLaterBulletins ? null : etag };
        },
        { signal, held: held?.lang === lang ? held : null },
      ),

    getRegionShapes: (options) =>
      http.getIfChanged(
        "/api/warningregion/warnregionDefinition/current/geojson",
        WireRegionShapes,
        (shapes, etag) => ({ shapes, etag }),
        options,
      ),

    getLakes: (options) =>
      http.getIfChanged(
        "/api/app/v1/lakes",
        WireLakes,
        (lakes, etag) => ({ lakes, etag }),
        options,
      ),

    async getBulletin(lang, options) {
      const [issue, { shapes }] = await Promise.all([
        calls.getIssue(lang, options),
        calls
          .getRegionShapes(options)
          .catch((): RegionShapes => ({ shapes: [], etag: null })),
      ]);
      const shapeById = new Map(shapes.map((shape) => [shape.id, shape]));
      return {
        ...issue,
        regions: issue.regions.map((forecast) =>
          toBulletinRegion(forecast, shapeById.get(forecast.id)),
        ),
      };
    },
  };
  return calls;
}

import type {
  Issue,
  Language,
  MultiPolygon,
  RegionShape,
} from "@lavina/domain";
import type { CallOptions, Http, Tagged } from "../http";
import { WireReply } from "./caaml";
import { readIssue } from "./issue";
import { WireLakes, WireRegionShapes } from "./shapes";

export type RegionShapes = Tagged<{ shapes: RegionShape[] }>;
export type Lakes = Tagged<{ lakes: MultiPolygon[] }>;

type Conditional<Value> = CallOptions & { cached?: Value | null };

export type BulletinCalls = {
  getIssue(
    lang: Language,
    options?: Conditional<Tagged<Issue>>,
  ): Promise<Tagged<Issue>>;
  getRegionShapes(options?: Conditional<RegionShapes>): Promise<RegionShapes>;
  getLakes(options?: Conditional<Lakes>): Promise<Lakes>;
};

export function bulletinCalls(http: Http): BulletinCalls {
  return {
    getIssue(lang, { cached, signal, onServerTime } = {}) {
      let serverTimeMs: number | undefined;
      return http.getIfChanged(
        {
          path: `/api/bulletin/caaml/${lang}/json`,
          schema: WireReply,
          maxBytes: 6_000_000,
        },
        (bulletins, etag) => {
          const { issue, hasUpcomingBulletins } = readIssue(
            bulletins,
            lang,
            serverTimeMs,
          );
          // The same bytes will mean another issue later, so "not modified" must not be asked.
          return { ...issue, etag: hasUpcomingBulletins ? null : etag };
        },
        {
          signal,
          cached: cached?.lang === lang ? cached : null,
          onServerTime(timeMs) {
            serverTimeMs = timeMs;
            onServerTime?.(timeMs);
          },
        },
      );
    },

    getRegionShapes: (options) =>
      http.getIfChanged(
        {
          path: "/api/warningregion/warnregionDefinition/current/geojson",
          schema: WireRegionShapes,
          maxBytes: 6_000_000,
        },
        (shapes, etag) => ({ shapes, etag }),
        options,
      ),

    getLakes: (options) =>
      http.getIfChanged(
        { path: "/api/app/v1/lakes", schema: WireLakes, maxBytes: 1_000_000 },
        (lakes, etag) => ({ lakes, etag }),
        options,
      ),
  };
}

import {
  getForecastAreas,
  getOutlookDay,
  getOutlookRating,
  getRatingRank,
  ratingDuring,
  ratingLabel,
  sumNewSnow,
  type Period,
  type Rating,
  type Region,
  type SnowSpan,
} from "@lavina/domain";
import { useMemo } from "react";
import { DangerColors } from "../../constants";
import { useLocale, type Locale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import type { MapView } from "../overviewStore";
import { formatSnowAmount, getSnowClass } from "./snowScale";
import { useMapSelection } from "./useMapSelection";

/** Regions that the map fills and labels as one. */
export type MapArea = {
  regions: Region[];
  /** Null where the value is unknown. */
  fill: string | null;
  /** Null in the new snow view. */
  rating: Rating | null;
  figure: string;
  /** The label's second line. */
  caption: string;
  /** Areas of a higher rank are labelled first. */
  rank: number;
};

export type MapLayer = { view: MapView; areas: MapArea[] };

function describeRating(
  rating: Rating,
): Pick<MapArea, "fill" | "rating" | "figure" | "rank"> {
  return {
    fill: DangerColors[rating.level],
    rating,
    figure: ratingLabel(rating),
    rank: getRatingRank(rating),
  };
}

function createDangerAreas(regions: Region[], period: Period): MapArea[] {
  return getForecastAreas(regions).flatMap((area) => {
    const rating = ratingDuring(area.forecast, period);
    return rating
      ? { regions: area.regions, ...describeRating(rating), caption: "" }
      : [];
  });
}

/** Each label names the outlook's day, so that no part of the map can pass for the bulletin. */
function createOutlookAreas(regions: Region[], { format }: Locale): MapArea[] {
  type Group = { rating: Rating; day: string; members: Region[] };
  const groups = new Map<string, Group>();
  for (const region of regions) {
    const rating = region.forecast && getOutlookRating(region.forecast);
    if (!region.forecast || !rating) continue;
    const group = groups.get(ratingLabel(rating)) ?? {
      rating,
      day: getOutlookDay(region.forecast),
      members: [],
    };
    group.members.push(region);
    groups.set(ratingLabel(rating), group);
  }
  return [...groups.values()].map(({ rating, day, members }) => ({
    regions: members,
    ...describeRating(rating),
    caption: format.weekday(day),
  }));
}

/** One area for each region, with the figure for the higher of its two elevations. */
function createSnowAreas(
  regions: Region[],
  span: SnowSpan,
  locale: Locale,
): MapArea[] {
  return regions.flatMap((region) => {
    if (!region.forecast || !region.polygon) return [];
    const [total] = sumNewSnow(region.forecast, span);
    const snowCm = total?.snowCm ?? null;
    const isKnown = total !== undefined && snowCm !== null;
    return {
      regions: [region],
      fill: isKnown ? getSnowClass(snowCm).color : null,
      rating: null,
      figure: isKnown ? formatSnowAmount(snowCm, locale) : "?",
      caption: isKnown ? locale.format.bulletinElevation(total.elevationM) : "",
      rank: snowCm ?? -1,
    };
  });
}

/** The areas of the selected view. */
export function useMapLayer(): MapLayer {
  const locale = useLocale();
  const { regions } = useBulletin();
  const { view, period, snowSpan } = useMapSelection();
  return useMemo(() => {
    const createAreas = {
      danger: () => createDangerAreas(regions, period),
      outlook: () => createOutlookAreas(regions, locale),
      newSnow: () => createSnowAreas(regions, snowSpan, locale),
    }[view];
    return { view, areas: createAreas().sort((a, b) => b.rank - a.rank) };
  }, [regions, view, period, snowSpan, locale]);
}

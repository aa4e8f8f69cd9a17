import {
  dayCourse,
  getOutlookRating,
  getSnowInterval,
  memoizeByIdentity,
  SNOW_SPANS,
  type Region,
  type SnowSpan,
} from "@lavina/domain";
import { useStore } from "zustand";
import { useBulletin } from "../BulletinProvider";
import {
  useOverviewStore,
  type MapSelection,
  type MapView,
} from "../overviewStore";

type MapOptions = {
  views: MapView[];
  snowSpans: SnowSpan[];
  /** Whether any region's level changes during the day. */
  hasPeriods: boolean;
};

const getMapOptions = memoizeByIdentity((regions: Region[]): MapOptions => {
  const forecasts = regions.flatMap(({ forecast }) => forecast ?? []);
  const snowSpans = SNOW_SPANS.filter((span) =>
    getSnowInterval(forecasts, span),
  );
  const views: MapView[] = ["danger"];
  if (forecasts.some((one) => one.trend.length > 0 && getOutlookRating(one)))
    views.push("outlook");
  if (snowSpans.length > 0) views.push("newSnow");
  return { views, snowSpans, hasPeriods: forecasts.some(dayCourse) };
});

/** What the issue has data for, and the user's selection within that. */
export function useMapSelection(): MapSelection & MapOptions {
  const options = getMapOptions(useBulletin().regions);
  const selection = useStore(useOverviewStore().selection);
  const { views, snowSpans, hasPeriods } = options;
  const view = views.includes(selection.view) ? selection.view : "danger";
  return {
    ...options,
    view,
    period: view === "danger" && hasPeriods ? selection.period : "allDay",
    snowSpan: snowSpans.includes(selection.snowSpan)
      ? selection.snowSpan
      : (snowSpans[0] ?? "past"),
  };
}

import { getForecastDay, getOutlookDay, getSnowInterval } from "@lavina/domain";
import { useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { capitalize } from "../wording";
import { useMapSelection } from "./useMapSelection";

/** The day that the bulletin is for: "Friday 27 March". */
export function useBulletinTitle(): string {
  const { t, format } = useLocale();
  const validity = useBulletin().issue?.validity;
  return validity
    ? capitalize(format.longDate(getForecastDay(validity)))
    : t("bulletin.title");
}

/** Under the outlook, a section's title names the bulletin's day, which its levels are for. */
export function useSectionTitle(title: string): string {
  const bulletinTitle = useBulletinTitle();
  return useMapSelection().view === "outlook"
    ? `${title} · ${bulletinTitle}`
    : title;
}

/** Says what the map shows, unless that is the whole day's danger. */
export function useViewCaption(): string | null {
  const { t, format } = useLocale();
  const forecasts = useBulletin().issue?.regions ?? [];
  const { view, period, snowSpan } = useMapSelection();
  if (view === "danger")
    return period === "allDay" ? null : t(`bulletin.periodHint.${period}`);
  if (view === "outlook") return t("bulletin.outlook.caption");

  const interval = getSnowInterval(forecasts, snowSpan);
  const formatTime = (time: string): string =>
    `${format.weekday(time)}\u00A0${format.clock(time)}`;
  return (
    interval &&
    t("bulletin.snow.caption", {
      unit: format.unit("snowCm"),
      from: formatTime(interval.startsAt),
      to: formatTime(interval.endsAt),
    })
  );
}

/** "Outlook for Saturday 28 March". Null in the other views. */
export function useOutlookTitle(): string | null {
  const { t, format } = useLocale();
  const validity = useBulletin().issue?.validity;
  return useMapSelection().view === "outlook" && validity
    ? t("bulletin.outlook.title", {
        day: format.longDate(getOutlookDay(validity)),
      })
    : null;
}

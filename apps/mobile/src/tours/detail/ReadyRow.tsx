import {
  DAY_MS,
  getForecastDay,
  planCorridor,
  swissDay,
  type LatLon,
} from "@lavina/domain";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";
import { useBulletin } from "../../bulletin";
import {
  Chip,
  Flanked,
  Icon,
  IconTile,
  Text,
  Touchable,
} from "../../components";
import { useNow } from "../../hooks";
import { useNotices, type Query } from "../../lib";
import { DownloadRow, QuoteSheet, useDownloadStatus } from "../../offline";
import { useLocale, useTheme } from "../../providers";
import { useWeatherStore } from "../../weather";
import type { LoadedTour } from "../hooks";
import type { TourLinks } from "../links";
import { useToursStore } from "../store";

const MAX_WEATHER_AGE_MS = DAY_MS;
const PARTS = ["map", "bulletin", "weather"] as const;

function useHasRecentWeather(query: Query<unknown>): boolean {
  const nowMs = useNow();
  useEffect(() => void query.restore(), [query]);
  const fetchedAtMs = useStore(query, ({ cached }) => cached?.fetchedAtMs);
  return fetchedAtMs !== undefined && nowMs - fetchedAtMs < MAX_WEATHER_AGE_MS;
}

type ReadyRowProps = LoadedTour & { weatherPoint: LatLon; links: TourLinks };

/** Says whether map, bulletin and weather are on the phone. A tap fetches what is missing. */
export function ReadyRow({
  tour,
  sampledTrack: { track },
  weatherPoint,
  links,
}: ReadyRowProps): ReactNode {
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const nowMs = useNow();
  const notices = useNotices();
  const { issue, freshness } = useBulletin();
  const store = useToursStore();
  const weather = useWeatherStore().at(weatherPoint);
  const plan = useMemo(() => planCorridor(track), [track]);
  const mapStatus = useDownloadStatus(plan);
  const [isFetching, setFetching] = useState(false);
  const [isQuoteOpen, setQuoteOpen] = useState(false);

  const isOnPhone = {
    map: mapStatus === "downloaded",
    bulletin: freshness === "current",
    weather: useHasRecentWeather(weather),
  };
  const validity = issue?.validity;
  const isReady = PARTS.every((part) => isOnPhone[part]);
  const isForToday = validity && getForecastDay(validity) === swissDay(nowMs);

  async function fetchMissingParts(): Promise<void> {
    // The map costs tiles, so it is only ever offered.
    if (mapStatus === "missing") setQuoteOpen(true);
    setFetching(true);
    const failure = await store.refreshForecasts(weatherPoint);
    setFetching(false);
    if (failure) notices.show(`common.failure.${failure}`);
  }

  const readyTitle = t(
    isForToday ? "tours.ready.today" : "tours.ready.tomorrow",
  );
  const title = isReady ? readyTitle : t("tours.ready.fetch");
  const hint =
    isReady && isForToday
      ? t("tours.ready.nextBulletin", {
          time: format.zoned(format.clock(validity.validUntil), nowMs),
        })
      : "";
  const spokenParts = PARTS.map((part) =>
    t(isOnPhone[part] ? "tours.ready.onPhone" : "tours.ready.missing", {
      part: t(`tours.ready.part.${part}`),
    }),
  );
  const order = {
    plan,
    name: tour.name,
    title: t("tours.corridor"),
    onShortfall: links.onShortfall,
  };

  return (
    <>
      <Touchable
        aria-label={[title, ...spokenParts, hint].filter(Boolean).join(", ")}
        aria-busy={isFetching}
        onPress={() => void fetchMissingParts()}
        className="px-3.5 py-3"
      >
        <Flanked
          leading={
            <IconTile
              name={isReady ? "cloud-done-outline" : "download-outline"}
            />
          }
          trailing={
            isFetching ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon
                name={isReady ? "refresh" : "chevron-forward"}
                size={18}
                tone="muted"
              />
            )
          }
        >
          <Text variant="label">{title}</Text>
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {PARTS.map((part) => (
              <Chip
                key={part}
                variant={isOnPhone[part] ? "plain" : "strong"}
                icon={isOnPhone[part] ? "checkmark" : "arrow-down"}
                text={t(`tours.ready.part.${part}`)}
              />
            ))}
          </View>
          {hint ? (
            <Text variant="caption" tone="muted" className="pt-1">
              {hint}
            </Text>
          ) : null}
        </Flanked>
      </Touchable>
      {(mapStatus === "downloading" || mapStatus === "failed") && (
        <View className="border-t border-line">
          <DownloadRow {...order} onOpenAreas={links.onOpenAreas} />
        </View>
      )}
      {isQuoteOpen && (
        <QuoteSheet {...order} onClose={() => setQuoteOpen(false)} />
      )}
    </>
  );
}

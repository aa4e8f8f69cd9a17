import {
  WEATHER_POINT_DECIMALS,
  type LatLon,
  type WeatherSnapshot,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useBulletin } from "../bulletin";
import { Text } from "../components";
import { useNow } from "../hooks";
import { useLocale, type Locale } from "../providers";
import type { WeatherPlace } from "./store";

/** The name of the region that the place is, or lies in. Empty if there is none. */
export function usePlaceName(place: WeatherPlace): string {
  const { regionById, regionAt } = useBulletin();
  const region =
    "regionId" in place ? regionById.get(place.regionId) : regionAt(place);
  return region?.name ?? "";
}

function coordinates({ lat, lon }: LatLon, { t }: Locale): string {
  const degrees = (value: number, towards: "N" | "E" | "S" | "W"): string =>
    `${Math.abs(value).toFixed(WEATHER_POINT_DECIMALS)}°\u00A0${t(`bulletin.compass.letters.${towards}`)}`;
  return `${degrees(lat, lat < 0 ? "S" : "N")}, ${degrees(lon, lon < 0 ? "W" : "E")}`;
}

type PlaceLineProps = { place: WeatherPlace; snapshot: WeatherSnapshot };

/** Where, how high and from when the figures are. */
export function PlaceLine({ place, snapshot }: PlaceLineProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const nowMs = useNow();
  const { elevationM, fetchedAt } = snapshot;
  const where =
    "regionId" in place
      ? t("weather.regionCentre")
      : coordinates(snapshot, locale);
  const updated = t("weather.updated", {
    time: format.since(fetchedAt, nowMs),
  });
  return (
    <View className="px-0.5">
      <Text variant="heading">
        {elevationM === null
          ? t("weather.noElevation")
          : t("weather.atElevation", {
              elevation: format.quantity("elevationM", elevationM),
            })}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {[where, format.zoned(updated, nowMs)].map((text) => (
          <Text key={text} variant="caption" tone="muted" className="shrink">
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

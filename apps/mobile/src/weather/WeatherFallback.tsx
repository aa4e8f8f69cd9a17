import { useEffect, useState, type ReactNode } from "react";
import { BulletinWeather, useForecastFormat } from "../bulletin";
import { ListRow, RowGroup } from "../components";
import { useNow } from "../hooks";
import { useLocale } from "../providers";
import {
  useWeatherStore,
  type NearbyWeather,
  type WeatherPlace,
} from "./store";
import { usePlaceRegion } from "./usePlaceRegion";

type WeatherFallbackProps = {
  place: WeatherPlace;
  onOpen: (place: WeatherPlace) => void;
};

/**
 * After a failed fetch, offers a cached snapshot nearby if it is more useful than that of `place`.
 * Without any that is still valid, shows the bulletin's weather.
 */
export function WeatherFallback({
  place,
  onOpen,
}: WeatherFallbackProps): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const { markText } = useForecastFormat();
  const forecast = usePlaceRegion(place)?.forecast;
  const store = useWeatherStore();
  const [best, setBest] = useState<NearbyWeather | null | "loading">("loading");
  useEffect(
    () => void store.findBestCached(place, nowMs).then(setBest),
    [store, place, nowMs],
  );

  if (best === "loading" || best?.isSamePlace) return null;
  if (!best)
    return (
      forecast && (
        <BulletinWeather
          title={markText(t("weather.fromBulletin"))}
          forecast={forecast}
        />
      )
    );
  const { elevationM, fetchedAt } = best.snapshot;
  const facts = [
    t("weather.nearby.distance", { distance: format.distance(best.distanceM) }),
    t("weather.updated", { time: format.since(fetchedAt, nowMs) }),
  ];
  return (
    <RowGroup>
      <ListRow
        icon="partly-sunny-outline"
        title={
          elevationM === null
            ? t("weather.nearby.title")
            : t("weather.nearby.atElevation", {
                elevation: format.quantity("elevationM", elevationM),
              })
        }
        subtitle={facts.join(" · ")}
        onPress={() => onOpen(best.place)}
      />
    </RowGroup>
  );
}

import { isBulletinMuchNewer } from "@lavina/domain";
import { useEffect, useState, type ReactNode } from "react";
import {
  BulletinStatus,
  BulletinWeather,
  useForecastFormat,
  useIsBulletinOutdated,
} from "../bulletin";
import { ListRow, RowGroup } from "../components";
import { useNow } from "../hooks";
import { useLocale } from "../providers";
import {
  useWeatherStore,
  type NearbyWeather,
  type WeatherPlace,
} from "./store";
import { usePlaceRegion } from "./usePlaceRegion";

type NearbyRowProps = {
  nearby: NearbyWeather;
  onOpen: (place: WeatherPlace) => void;
};

function NearbyRow({ nearby, onOpen }: NearbyRowProps): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const { elevationM, fetchedAt } = nearby.snapshot;
  const facts = [
    t("weather.nearby.distance", {
      distance: format.distance(nearby.distanceM),
    }),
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
        onPress={() => onOpen(nearby.place)}
      />
    </RowGroup>
  );
}

type WeatherFallbackProps = Pick<NearbyRowProps, "onOpen"> & {
  place: WeatherPlace;
};

/**
 * Offers a cached snapshot nearby if it is more useful than that of `place`. Shows the bulletin's
 * weather if no snapshot is still valid, or if the best one is much older than a valid bulletin.
 */
export function WeatherFallback({
  place,
  onOpen,
}: WeatherFallbackProps): ReactNode {
  const { t } = useLocale();
  const nowMs = useNow();
  const { markText } = useForecastFormat();
  const isBulletinOutdated = useIsBulletinOutdated();
  const forecast = usePlaceRegion(place)?.forecast;
  const store = useWeatherStore();
  const [best, setBest] = useState<NearbyWeather | null | "loading">("loading");
  useEffect(
    () => void store.findBestCached(place, nowMs).then(setBest),
    [store, place, nowMs],
  );

  if (best === "loading") return null;
  const showsBulletin =
    forecast &&
    (!best ||
      (!isBulletinOutdated &&
        isBulletinMuchNewer(forecast.issuedAt, best.snapshot)));
  return (
    <>
      {best && !best.isSamePlace && <NearbyRow nearby={best} onOpen={onOpen} />}
      {showsBulletin && isBulletinOutdated && <BulletinStatus />}
      {showsBulletin && (
        <BulletinWeather
          title={markText(t("weather.fromBulletin"))}
          forecast={forecast}
        />
      )}
    </>
  );
}

import { geodesicM, type LatLon } from "@lavina/domain";
import { useEffect, useState, type ReactNode } from "react";
import { ListRow, RowGroup } from "../components";
import { useLocale } from "../providers";
import { useWeatherStore, type KeptWeather, type WeatherPlace } from "./store";

const NEARBY_M = 15_000;

type NearbyWeatherProps = {
  point: LatLon;
  onOpen: (place: WeatherPlace) => void;
};

/** No finger presses the same spot twice, so without signal the nearest kept place is offered. */
export function NearbyWeather({
  point,
  onOpen,
}: NearbyWeatherProps): ReactNode {
  const { t, format } = useLocale();
  const store = useWeatherStore();
  const [kept, setKept] = useState<KeptWeather[]>([]);
  useEffect(() => void store.kept().then(setKept), [store]);

  const [nearest] = kept
    .map(({ place, snapshot }) => ({
      place,
      distanceM: geodesicM(point, snapshot),
    }))
    .sort((a, b) => a.distanceM - b.distanceM);
  if (!nearest || nearest.distanceM > NEARBY_M) return null;
  return (
    <RowGroup>
      <ListRow
        icon="partly-sunny-outline"
        title={t("weather.nearby.title")}
        subtitle={t("weather.nearby.distance", {
          distance: format.distance(nearest.distanceM),
        })}
        onPress={() => onOpen(nearest.place)}
      />
    </RowGroup>
  );
}

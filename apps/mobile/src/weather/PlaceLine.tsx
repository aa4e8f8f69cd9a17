import { WEATHER_POINT_DECIMALS, type WeatherSnapshot } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, Text } from "../components";
import { useNow } from "../hooks";
import { useLocale } from "../providers";
import type { WeatherPlace } from "./store";

type PlaceLineProps = {
  place: WeatherPlace;
  snapshot: WeatherSnapshot;
  /** False while the offline strip gives that time. */
  showsUpdateTime: boolean;
  onPickPoint: (regionId: string) => void;
};

/** The elevation, position and age of the figures. */
export function PlaceLine({
  place,
  snapshot,
  showsUpdateTime,
  onPickPoint,
}: PlaceLineProps): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const { elevationM, fetchedAt } = snapshot;
  const where =
    "regionId" in place
      ? t("weather.regionCentre")
      : format.coordinates(snapshot, WEATHER_POINT_DECIMALS);
  const updated = t("weather.updated", {
    time: format.since(fetchedAt, nowMs),
  });
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 pl-0.5">
      <View className="min-w-[45%] max-w-full grow basis-32">
        <Text variant="heading">
          {elevationM === null
            ? t("weather.noElevation")
            : t("weather.atElevation", {
                elevation: format.quantity("elevationM", elevationM),
              })}
        </Text>
        <Text variant="caption" tone="muted">
          {showsUpdateTime
            ? `${where} · ${format.zoned(updated, nowMs)}`
            : where}
        </Text>
      </View>
      {"regionId" in place && (
        <Button
          variant="plain"
          label={t("weather.pickPoint")}
          onPress={() => onPickPoint(place.regionId)}
          className="-mx-4"
        />
      )}
    </View>
  );
}

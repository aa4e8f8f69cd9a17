import type { WeatherSnapshot } from "@lavina/domain";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { OfflineStrip, QueryPlaceholder, ScreenBody } from "../components";
import type { Query } from "../lib";
import { useLocale } from "../providers";
import { WeatherCharts } from "./charts/WeatherCharts";
import { NearbyWeather } from "./NearbyWeather";
import { PlaceLine } from "./PlaceLine";
import type { WeatherPlace } from "./store";
import { WeatherSummary } from "./WeatherSummary";

type WeatherReportProps = {
  place: WeatherPlace;
  query: Query<WeatherSnapshot>;
  onOpenNearby: (place: WeatherPlace) => void;
};

export function WeatherReport({
  place,
  query,
  onOpenNearby,
}: WeatherReportProps): ReactNode {
  const { t } = useLocale();
  const { cached, failure } = useStore(query);
  if (!cached)
    return (
      <ScreenBody>
        {failure && "lat" in place && (
          <NearbyWeather point={place} onOpen={onOpenNearby} />
        )}
        <QueryPlaceholder
          query={query}
          failedTitle={t("weather.failed")}
          skeleton={[44, 72, 40, 136, 136, 136, 136]}
        />
      </ScreenBody>
    );
  return (
    <WeatherCharts snapshot={cached.value}>
      <OfflineStrip query={query} />
      <PlaceLine place={place} snapshot={cached.value} />
      <WeatherSummary hourly={cached.value.hourly} />
    </WeatherCharts>
  );
}

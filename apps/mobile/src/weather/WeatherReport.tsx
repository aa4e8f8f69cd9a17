import { isWeatherExpired, type WeatherSnapshot } from "@lavina/domain";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { OfflineStrip, QueryPlaceholder, ScreenBody } from "../components";
import { useNow } from "../hooks";
import type { Query } from "../lib";
import { useLocale } from "../providers";
import { WeatherCharts } from "./charts/WeatherCharts";
import { PlaceLine } from "./PlaceLine";
import type { WeatherPlace } from "./store";
import { WeatherFallback } from "./WeatherFallback";
import { WeatherNotes } from "./WeatherNotes";

type WeatherReportProps = {
  place: WeatherPlace;
  query: Query<WeatherSnapshot>;
  onOpenNearby: (place: WeatherPlace) => void;
  onPickPoint: (regionId: string) => void;
};

export function WeatherReport({
  place,
  query,
  onOpenNearby,
  onPickPoint,
}: WeatherReportProps): ReactNode {
  const { t } = useLocale();
  const { cached, failure } = useStore(query);
  const nowMs = useNow();
  const isExpired =
    cached !== null && isWeatherExpired(cached.value.hourly, nowMs);
  const fallback = (failure || isExpired) && (
    <WeatherFallback place={place} onOpen={onOpenNearby} />
  );
  if (!cached)
    return (
      <ScreenBody>
        {fallback}
        <QueryPlaceholder
          query={query}
          failedTitle={t("weather.failed")}
          skeleton={[44, 150, 40, 136, 136, 136, 136]}
        />
      </ScreenBody>
    );
  return (
    <WeatherCharts snapshot={cached.value}>
      {fallback}
      <OfflineStrip query={query} />
      <PlaceLine
        place={place}
        snapshot={cached.value}
        showsUpdateTime={!failure}
        onPickPoint={onPickPoint}
      />
      <WeatherNotes snapshot={cached.value} />
    </WeatherCharts>
  );
}

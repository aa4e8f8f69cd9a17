import type { WeatherSnapshot } from "@lavina/domain";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { OfflineStrip, RemotePlaceholder, ScreenBody } from "../components";
import type { Remote } from "../lib";
import { useLocale } from "../providers";
import { WeatherCharts } from "./charts/WeatherCharts";
import { NearbyWeather } from "./NearbyWeather";
import { PlaceLine } from "./PlaceLine";
import type { WeatherPlace } from "./store";
import { WeatherSummary } from "./WeatherSummary";

type WeatherReportProps = {
  place: WeatherPlace;
  remote: Remote<WeatherSnapshot>;
  onOpenNearby: (place: WeatherPlace) => void;
};

export function WeatherReport({
  place,
  remote,
  onOpenNearby,
}: WeatherReportProps): ReactNode {
  const { t } = useLocale();
  const { held, failure } = useStore(remote);
  if (!held)
    return (
      <ScreenBody>
        {failure && "lat" in place && (
          <NearbyWeather point={place} onOpen={onOpenNearby} />
        )}
        <RemotePlaceholder
          remote={remote}
          failedTitle={t("weather.failed")}
          skeleton={[44, 72, 40, 136, 136, 136, 136]}
        />
      </ScreenBody>
    );
  return (
    <WeatherCharts snapshot={held.value}>
      <OfflineStrip remote={remote} />
      <PlaceLine place={place} snapshot={held.value} />
      <WeatherSummary hourly={held.value.hourly} />
    </WeatherCharts>
  );
}

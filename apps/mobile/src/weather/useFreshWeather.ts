import type { WeatherSnapshot } from "@lavina/domain";
import { useEffect } from "react";
import { startAutoRefresh, type Query } from "../lib";
import { useServices } from "../providers";
import { useWeatherStore, type WeatherPlace } from "./store";

/** A place's weather, kept fresh for as long as the caller is mounted. */
export function useFreshWeather(place: WeatherPlace): Query<WeatherSnapshot> {
  const { connectivity } = useServices();
  const query = useWeatherStore().at(place);
  useEffect(() => startAutoRefresh(query, connectivity), [query, connectivity]);
  return query;
}

import type { WeatherSnapshot } from "@lavina/domain";
import { useEffect } from "react";
import { keepFresh, type Remote } from "../lib";
import { useServices } from "../providers";
import { useWeatherStore, type WeatherPlace } from "./store";

/** A place's weather, kept fresh for as long as the caller is mounted. */
export function useFreshWeather(place: WeatherPlace): Remote<WeatherSnapshot> {
  const { connectivity } = useServices();
  const remote = useWeatherStore().at(place);
  useEffect(() => keepFresh(remote, connectivity), [remote, connectivity]);
  return remote;
}

export {
  createWeatherStore,
  useWeatherStore,
  WeatherProvider,
  type WeatherStore,
} from "./store";
export { useFreshWeather } from "./useFreshWeather";
export { usePlaceRegion } from "./usePlaceRegion";
export { WeatherReport } from "./WeatherReport";

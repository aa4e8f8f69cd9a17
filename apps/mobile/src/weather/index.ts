export { usePlaceName } from "./PlaceLine";
export {
  createWeatherStore,
  useWeatherStore,
  WeatherProvider,
  type WeatherStore,
} from "./store";
export { useFreshWeather } from "./useFreshWeather";
export { WeatherReport } from "./WeatherReport";

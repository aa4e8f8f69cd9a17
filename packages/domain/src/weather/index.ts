export { nightsBetween } from "./nights";
export { keepEarlierSnowfall, listPastSnowfall } from "./pastSnow";
export {
  canReplaceWeather,
  isBulletinMuchNewer,
  selectBestWeather,
} from "./selection";
export {
  countPastHours,
  getWeatherStartMs,
  isWeatherExpired,
  WEATHER_HOURS,
  WEATHER_POINT_DECIMALS,
  weatherPoint,
  type HourlyValues,
  type HourlyWeather,
  type WeatherMeasure,
  type WeatherSnapshot,
} from "./snapshot";
export { summariseHours, type HourRange } from "./summary";

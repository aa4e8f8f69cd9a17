export function WeatherScreen(): null {
  return null;
}

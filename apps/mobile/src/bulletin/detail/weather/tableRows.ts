import type { Aspect, NewSnow, WeatherPeriod } from "@lavina/domain";
import type { Locale } from "../../../providers";

export type WeatherCell = {
  text: string;
  isHighlighted?: boolean;
  /** Draws a bar for this much snow. */
  barCm?: number;
  windFrom?: Aspect | null;
};

/** One cell for each period. A null cell is unknown. */
export type WeatherRow = { label: string; cells: (WeatherCell | null)[] };

function formatSnow(
  { snowCm, precipitation }: NewSnow,
  { t, format }: Locale,
): string | null {
  const hasRain = precipitation === "rain" || precipitation === "snowRain";
  if (!snowCm && hasRain) return t(`detail.weather.${precipitation}`);
  if (snowCm === null) return null;
  const isBelowOne = snowCm > 0 && format.convert("snowCm", snowCm) < 1;
  const snow = format.quantity("snowCm", snowCm, isBelowOne ? 1 : 0);
  return hasRain ? t("detail.weather.withRain", { snow }) : snow;
}

function getSnowRows(periods: WeatherPeriod[], locale: Locale): WeatherRow[] {
  const elevationsM = new Set(
    periods.flatMap(({ newSnow }) =>
      newSnow.map(({ elevationM }) => elevationM),
    ),
  );
  return [...elevationsM]
    .sort((a, b) => b - a)
    .map((elevationM, index) => ({
      label: locale.t("detail.weather.newSnow", {
        elevation: locale.format.bulletinElevation(elevationM),
      }),
      cells: periods.map(({ newSnow }) => {
        const snow = newSnow.find((entry) => entry.elevationM === elevationM);
        const text = snow && formatSnow(snow, locale);
        if (!text) return null;
        return index === 0
          ? { text, isHighlighted: true, barCm: snow.snowCm ?? undefined }
          : { text };
      }),
    }));
}

function getWindRow(
  periods: WeatherPeriod[],
  { t, format }: Locale,
): WeatherRow {
  return {
    label: t("detail.weather.wind"),
    cells: periods.map(
      ({ wind }) =>
        wind && {
          text: format.quantity("windKmh", wind.speedKmh),
          windFrom: wind.direction,
          isHighlighted: wind.isHighlighted,
        },
    ),
  };
}

function getTemperatureRow(
  periods: WeatherPeriod[],
  { t, format }: Locale,
): WeatherRow {
  const temperatures = periods.map(({ maxTemperature }) => maxTemperature);
  const elevationM = temperatures.find(Boolean)?.elevationM ?? 0;
  return {
    label: t("detail.weather.warmest", {
      elevation: format.bulletinElevation(elevationM),
    }),
    cells: temperatures.map(
      (temperature) =>
        temperature && { text: format.quantity("tempC", temperature.valueC) },
    ),
  };
}

function getSnowfallLimitRow(
  periods: WeatherPeriod[],
  { t, format }: Locale,
): WeatherRow {
  return {
    label: t("detail.weather.snowfallLimit"),
    cells: periods.map(({ maxSnowfallLimitM: limit }) => {
      if (limit === null) return null;
      return {
        text:
          limit === "belowRegion"
            ? t("detail.weather.belowRegion")
            : t("detail.weather.upTo", {
                elevation: format.bulletinElevation(limit, "below"),
              }),
      };
    }),
  };
}

/** A row that is unknown in every period is left out, except for snow, where it would read as none. */
export function getWeatherRows(
  periods: WeatherPeriod[],
  locale: Locale,
): WeatherRow[] {
  const otherRows = [
    getWindRow(periods, locale),
    getTemperatureRow(periods, locale),
    getSnowfallLimitRow(periods, locale),
  ];
  return [
    ...getSnowRows(periods, locale),
    ...otherRows.filter(({ cells }) => cells.some(Boolean)),
  ];
}

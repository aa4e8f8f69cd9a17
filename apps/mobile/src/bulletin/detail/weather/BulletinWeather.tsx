import type { Forecast } from "@lavina/domain";
import type { ReactNode } from "react";
import { RowGroup, Section } from "../../../components";
import { FoldedText } from "../FoldedText";
import { WeatherTable } from "./WeatherTable";

const WEATHER_TEXTS = ["weatherForecast", "weatherReview"] as const;

type BulletinWeatherProps = {
  title: string;
  forecast: Forecast;
  includesSnowpack?: boolean;
};

/** The forecast's weather figures, and the texts that they do not replace. */
export function BulletinWeather({
  title,
  forecast,
  includesSnowpack = false,
}: BulletinWeatherProps): ReactNode {
  const textNames = [
    ...(includesSnowpack ? (["snowpack"] as const) : []),
    ...WEATHER_TEXTS,
  ].filter((name) => forecast[name].length > 0);
  if (textNames.length === 0 && forecast.weatherPeriods.length === 0)
    return null;
  return (
    <Section title={title}>
      <WeatherTable periods={forecast.weatherPeriods} />
      {textNames.length > 0 && (
        <RowGroup>
          {textNames.map((name) => (
            <FoldedText key={name} name={name} blocks={forecast[name]} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

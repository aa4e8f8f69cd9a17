// A v5 issue repeats most of a forecast for every region. Packed, each distinct part stands once,
// so that a launch validates about ten assessments instead of 134.
import {
  memoizeByIdentity,
  type Assessment,
  type Forecast,
  type Issue,
  type TextBlock,
  type TrendDay,
  type Validity,
  type WeatherPeriod,
} from "@lavina/domain";
import type { Tagged } from "@lavina/institute";

type TextField =
  "summary" | "snowpack" | "weatherReview" | "weatherForecast" | "outlook";

/** Each number is an index into one of the issue's tables. */
type PackedForecast = Pick<Forecast, "id" | "name"> & {
  weatherJson: string;
} & Record<TextField | "assessment" | "trend", number>;

export type PackedIssue = Omit<Tagged<Issue>, "regions"> & {
  texts: TextBlock[][];
  assessments: (Assessment<number> & Validity)[];
  trends: TrendDay[][];
  regions: PackedForecast[];
};

type Table<Item> = { items: Item[]; addItem(item: Item): number };

/** `addItem` returns the index of the item, or of an equal one that is there already. */
function createTable<Item extends object>(): Table<Item> {
  const items: Item[] = [];
  const indexByJson = new Map<string, number>();
  return {
    items,
    addItem: memoizeByIdentity((item: Item) => {
      const json = JSON.stringify(item);
      const index = indexByJson.get(json) ?? items.push(item) - 1;
      indexByJson.set(json, index);
      return index;
    }),
  };
}

export function packIssue(issue: Tagged<Issue>): PackedIssue {
  const texts = createTable<TextBlock[]>();
  const assessments = createTable<Assessment<number> & Validity>();
  const trends = createTable<TrendDay[]>();
  const regions = issue.regions.map(
    ({
      id,
      name,
      weatherPeriods,
      summary,
      snowpack,
      weatherReview,
      weatherForecast,
      outlook,
      trend,
      ...assessment
    }) => ({
      id,
      name,
      weatherJson: JSON.stringify(weatherPeriods),
      summary: texts.addItem(summary),
      snowpack: texts.addItem(snowpack),
      weatherReview: texts.addItem(weatherReview),
      weatherForecast: texts.addItem(weatherForecast),
      outlook: texts.addItem(outlook),
      trend: trends.addItem(trend),
      assessment: assessments.addItem({
        ...assessment,
        problemDetails: assessment.problemDetails.map((problem) => ({
          ...problem,
          text: texts.addItem(problem.text),
        })),
      }),
    }),
  );
  return {
    ...issue,
    texts: texts.items,
    assessments: assessments.items,
    trends: trends.items,
    regions,
  };
}

export function unpackIssue(
  { texts, assessments, trends, regions, ...issue }: PackedIssue,
  parseWeather: (json: string) => WeatherPeriod[],
): Tagged<Issue> {
  const getText = (index: number): TextBlock[] => texts[index] ?? [];
  const unpackedAssessments = assessments.map((assessment) => ({
    ...assessment,
    problemDetails: assessment.problemDetails.map((problem) => ({
      ...problem,
      text: getText(problem.text),
    })),
  }));
  return {
    ...issue,
    regions: regions.flatMap((region) => {
      const assessment = unpackedAssessments[region.assessment];
      if (!assessment) return [];
      let weatherPeriods: WeatherPeriod[] | undefined;
      return {
        id: region.id,
        name: region.name,
        // The weather is most of the row, and the first screen shows none of it.
        get weatherPeriods() {
          return (weatherPeriods ??= parseWeather(region.weatherJson));
        },
        summary: getText(region.summary),
        snowpack: getText(region.snowpack),
        weatherReview: getText(region.weatherReview),
        weatherForecast: getText(region.weatherForecast),
        outlook: getText(region.outlook),
        trend: trends[region.trend] ?? [],
        ...assessment,
      };
    }),
  };
}

import {
  DAY_MS,
  HOUR_MS,
  isoTime,
  swissClock,
  swissDay,
  swissOffsetMs,
  type Language,
  type Subdivision,
} from "@lavina/domain";
import type { Switches } from "../../switches";
import { sampleRegions } from "../geography";
import { EVOLUTIONS, problemsAt, type SampleProblem } from "./situations";
import de from "./texts/de.json";
import en from "./texts/en.json";
import fr from "./texts/fr.json";
import it from "./texts/it.json";
import { createSampleWeather } from "./weather";

const TEXTS: Record<Language, typeof en> = { en, de, fr, it };
const LEVEL_WORDS = ["low", "moderate", "considerable", "high", "very_high"];

/** The latest issue of 08:00 or 17:00 Swiss time. */
function schedule(nowMs: number): {
  startMs: number;
  endMs: number;
  nextMs: number;
} {
  function at(days: number, hour: number): number {
    const clockMs =
      Date.parse(swissDay(nowMs)) + days * DAY_MS + hour * HOUR_MS;
    return clockMs - swissOffsetMs(clockMs);
  }
  const hour = swissClock(nowMs).getUTCHours();
  if (hour >= 8 && hour < 17)
    return { startMs: at(0, 8), endMs: at(0, 17), nextMs: at(0, 17) };
  const day = hour < 8 ? -1 : 0;
  return {
    startMs: at(day, 17),
    endMs: at(day + 1, 17),
    nextMs: at(day + 1, 8),
  };
}

function wireRating(level: number, subdivision?: Subdivision): object {
  return {
    mainValue: LEVEL_WORDS[Math.max(level, 1) - 1],
    ...(subdivision && level > 1 && { customData: { CH: { subdivision } } }),
  };
}

function wireProblem(
  {
    type,
    text,
    level,
    subdivision,
    isLater,
    aspects,
    above,
    below,
  }: SampleProblem,
  lang: Language,
): object {
  return {
    problemType: type,
    comment: TEXTS[lang].problems[text],
    dangerRatingValue: LEVEL_WORDS[level - 1],
    validTimePeriod: isLater ? "later" : "all_day",
    aspects,
    elevation: aspects && {
      lowerBound: above?.toString(),
      upperBound: below?.toString(),
    },
    customData: { CH: { subdivision } },
  };
}

/** One bulletin for each rated region, in SLF's v5 dialect. */
function createIssue(
  { bulletin, revisedAtMs }: Switches,
  lang: Language,
  nowMs: number,
): object[] {
  if (bulletin === "offSeason") return [];
  const isExpired = bulletin === "expired";
  const story = isExpired ? "normal" : bulletin;
  const { startMs, endMs, nextMs } = schedule(
    isExpired ? nowMs - 2 * DAY_MS : nowMs,
  );
  const texts = TEXTS[lang].stories[story];

  return sampleRegions.flatMap((region) => {
    const problems = problemsAt(region, story);
    const [dry] = problems;
    const later = problems.find((problem) => problem.isLater);
    if (!dry) return [];
    const highest = later && later.level > dry.level ? later : dry;
    const weather = createSampleWeather(
      { region, story, level: dry.level, endMs },
      TEXTS[lang].weather,
    );
    return {
      bulletinID: `sample-${region.id}-${startMs}`,
      lang,
      source: { provider: { name: TEXTS[lang].source } },
      publicationTime: isoTime(
        isExpired ? startMs : Math.max(startMs, revisedAtMs ?? 0),
      ),
      validTime: { startTime: isoTime(startMs), endTime: isoTime(endMs) },
      nextUpdate: isoTime(nextMs),
      regions: [{ regionID: region.id, name: region.name }],
      dangerRatings: [
        {
          ...wireRating(dry.level, dry.subdivision),
          validTimePeriod: "all_day",
        },
        ...(later
          ? [{ ...wireRating(later.level), validTimePeriod: "later" }]
          : []),
      ],
      avalancheProblems: problems.map((problem) => wireProblem(problem, lang)),
      snowpackStructure: { comment: texts.snowpack },
      weatherReview: { comment: weather.review },
      weatherForecast: { comment: weather.forecast },
      tendency: [{ comment: texts.outlook }],
      customData: {
        CH: {
          weather: weather.periods,
          dangerRatingEvolution: EVOLUTIONS[story].map(([days, levels]) => ({
            date: swissDay(endMs + days * DAY_MS),
            dangerRating: wireRating(
              highest.level + levels,
              highest.subdivision &&
                (levels < 0 ? "plus" : highest.subdivision),
            ),
          })),
        },
      },
    };
  });
}

/** SLF's reduced bulletins, published a day before their start. */
function createTendencies(
  switches: Switches,
  lang: Language,
  nowMs: number,
): object[] {
  const publishedMs = schedule(nowMs).startMs - DAY_MS;
  return createIssue(switches, lang, nowMs).map((bulletin) => ({
    ...bulletin,
    publicationTime: isoTime(publishedMs),
    nextUpdate: isoTime(schedule(publishedMs).nextMs),
    avalancheProblems: [{ comment: TEXTS[lang].stories.normal.outlook }],
  }));
}

export function sampleBulletins(
  switches: Switches,
  lang: Language,
  nowMs: number,
): object[] {
  switch (switches.lateIssue) {
    case "no":
      return createIssue(switches, lang, nowMs);
    case "previous":
      return createIssue(switches, lang, schedule(nowMs).startMs - 1);
    case "empty":
      return [];
    case "tendency":
      return createTendencies(switches, lang, nowMs);
  }
}

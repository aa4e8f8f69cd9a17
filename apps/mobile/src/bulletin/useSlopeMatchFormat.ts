import { ratingLabel, type ProblemType, type SlopeMatch } from "@lavina/domain";
import { useLocale } from "../providers";
import { useForecastFormat } from "./useForecastFormat";
import { formatProblemNames } from "./wording";

/** Words matches as "New snow and weak layers 3+, Wet snow 2 later in the day". */
export function useSlopeMatchFormat(): (matches: SlopeMatch[]) => string {
  const locale = useLocale();
  const { markText } = useForecastFormat();
  return (matches) => {
    const typesBySuffix = new Map<string, Set<ProblemType>>();
    for (const { problem, rating, period } of matches) {
      const time =
        period === "allDay" ? "" : locale.t(`bulletin.periodInText.${period}`);
      const suffix = `${ratingLabel(rating)} ${time}`.trim();
      const types = typesBySuffix.get(suffix) ?? new Set();
      typesBySuffix.set(suffix, types.add(problem?.type ?? "other"));
    }
    const texts = [...typesBySuffix].map(
      ([suffix, types]) =>
        `${formatProblemNames([...types], locale)}\u00A0${suffix}`,
    );
    return markText(texts.join(", "));
  };
}

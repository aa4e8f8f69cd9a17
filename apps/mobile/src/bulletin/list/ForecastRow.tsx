import {
  dayCourse,
  ratingLabel,
  type Forecast,
  type ForecastSummary,
  type LeadingProblem,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip, Flanked, Text } from "../../components";
import { useIsCramped, useLocale, type Locale } from "../../providers";
import { CompassRose } from "../symbols/CompassRose";
import { ForecastBadge } from "../symbols/LevelBadge";
import { aspectsText, courseText, formatProblems } from "../wording";

/** Appends the problem's aspects to `text`, unless the row's rose shows exactly those. */
export function appendAspects(
  text: string,
  { aspects }: LeadingProblem,
  summary: ForecastSummary,
  locale: Locale,
): string {
  return aspects.length === 0 || aspects.join() === summary.aspects.join()
    ? text
    : [text, aspectsText(aspects, locale)].filter(Boolean).join(", ");
}

type CourseChipProps = { forecast: Forecast };

/** "2, then 3", if the level changes during the day. */
export function CourseChip({ forecast }: CourseChipProps): ReactNode {
  const locale = useLocale();
  const course = dayCourse(forecast);
  return (
    course && <Chip icon="time-outline" text={courseText(course, locale)} />
  );
}

type ForecastRowProps = {
  /** Null for an unrated region. */
  summary: ForecastSummary | null;
  /** The title, and the problems at the badge's level. */
  children: ReactNode;
  footer?: ReactNode;
};

/** The layout that a region's row and an area's card share: level, text and rose. */
export function ForecastRow({
  summary,
  children,
  footer,
}: ForecastRowProps): ReactNode {
  const isCramped = useIsCramped();
  const locale = useLocale();
  return (
    <View>
      <Flanked
        leading={<ForecastBadge rating={summary?.rating ?? null} />}
        trailing={
          summary &&
          summary.topProblems.length > 0 && (
            <CompassRose aspects={summary.aspects} size={48} />
          )
        }
      >
        {children}
      </Flanked>
      <View className={isCramped ? "" : "pl-14"}>
        {summary?.lowerProblems.map((problem) => (
          <Text key={problem.type} variant="caption" tone="muted">
            {locale.t("bulletin.lowerProblems", {
              level: problem.rating ? ratingLabel(problem.rating) : "",
              problems: appendAspects(
                formatProblems(problem, locale),
                problem,
                summary,
                locale,
              ),
            })}
          </Text>
        ))}
        {footer}
      </View>
    </View>
  );
}

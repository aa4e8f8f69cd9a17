import {
  dayCourse,
  headlineRating,
  leadingProblems,
  ratingLabel,
  type LeadingProblem,
  type Region,
} from "@lavina/domain";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Chip, Flanked, Icon, Text, Touchable } from "../../components";
import { useIsCramped, useLocale, type Locale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { useRegionChanges } from "../changes";
import { CompassRose } from "../symbols/CompassRose";
import { ForecastBadge } from "../symbols/LevelBadge";
import { useForecastFormat } from "../useForecastFormat";
import { bandText, courseText, regionName } from "../wording";

function problemLine(
  problem: LeadingProblem,
  showsLevel: boolean,
  locale: Locale,
): string {
  const { t } = locale;
  const level =
    showsLevel && problem.rating ? ` (${ratingLabel(problem.rating)})` : "";
  const period =
    problem.period === "allDay"
      ? []
      : [t(`bulletin.period.${problem.period}`).toLowerCase()];
  return [
    t(`bulletin.problem.${problem.type}`) + level,
    ...period,
    bandText(problem.band, locale),
  ].join(" · ");
}

type BesideRoseProps = {
  problem: LeadingProblem | false | undefined;
  children: ReactNode;
};

function BesideRose({ problem, children }: BesideRoseProps): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View className={isCramped ? "gap-1" : "flex-row items-center gap-2 py-px"}>
      <View className={isCramped ? "" : "flex-1"}>{children}</View>
      {problem && <CompassRose aspects={problem.aspects} size={48} />}
    </View>
  );
}

type RegionRowProps = {
  region: Region;
  isHere?: boolean;
  hasRoses?: boolean;
  onOpen: (id: string) => void;
};

export const RegionRow = memo(function RegionRow({
  region,
  isHere = false,
  hasRoses = false,
  onOpen,
}: RegionRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { freshness } = useBulletin();
  const { speakRegion } = useForecastFormat();
  const change = useRegionChanges(region);
  const changed = change?.text;
  const { forecast } = region;
  const course = forecast && dayCourse(forecast);
  const [first, second] = leadingProblems(forecast?.problemDetails ?? []);
  const sentence = [
    speakRegion(region),
    changed,
    isHere && t("bulletin.mine.here"),
  ];

  const headline = forecast
    ? t(`bulletin.level.${forecast.dangerLevel}`)
    : t(`bulletin.unrated.${region.unratedReason}`);
  const firstLine = [
    freshness === "outdated" && t("bulletin.outdated.short"),
    first ? problemLine(first, second !== undefined, locale) : headline,
  ];

  return (
    <Touchable
      aria-label={sentence.filter(Boolean).join(", ")}
      onPress={() => onOpen(region.id)}
      className="min-h-[68px] justify-center py-2.5 pl-3.5 pr-2.5"
    >
      <Flanked
        leading={
          <ForecastBadge rating={forecast && headlineRating(forecast)} />
        }
      >
        <BesideRose problem={hasRoses && first}>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
            <Text variant="label" className="max-w-full">
              {regionName(region, locale)}
            </Text>
            {isHere && <Icon name="navigate" size={16} tone="accent" />}
            {course && (
              <Chip icon="time-outline" text={courseText(course, locale)} />
            )}
            {change ? (
              <Chip
                variant="strong"
                icon={change.direction && `arrow-${change.direction}`}
                text={change.text}
              />
            ) : null}
          </View>
          <Text variant="caption" tone="muted">
            {firstLine.filter(Boolean).join(" · ")}
          </Text>
        </BesideRose>
        {second && (
          <BesideRose problem={hasRoses && second}>
            <Text variant="caption" tone="muted">
              {problemLine(second, true, locale)}
            </Text>
          </BesideRose>
        )}
      </Flanked>
    </Touchable>
  );
});

import {
  dayCourse,
  headlineRating,
  leadingProblems,
  type DayCourse,
  type Forecast,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Flanked, Icon, Text, Touchable } from "../../components";
import { useNow } from "../../hooks";
import { useLocale } from "../../providers";
import { ForecastBadge } from "../symbols/LevelBadge";
import { ForecastScale } from "../symbols/ForecastScale";
import { useForecastFormat, useIsBulletinOutdated } from "../useForecastFormat";
import { courseText } from "../wording";
import type { Topic } from "./Explanation";

function Course(course: DayCourse): ReactNode {
  const locale = useLocale();
  return (
    <View className="gap-1.5 border-t border-line pt-3">
      <View className="flex-row items-center gap-2">
        <ForecastBadge size={36} rating={course.earlier} />
        <Icon name="arrow-forward" size={18} tone="muted" />
        <ForecastBadge size={36} rating={course.later} />
        <Text variant="heading" className="flex-1 pl-1">
          {courseText(course, locale)}
        </Text>
      </View>
      <Text tone="muted">{locale.t("bulletin.courseHint")}</Text>
    </View>
  );
}

type LevelCardProps = { forecast: Forecast; onExplain: (topic: Topic) => void };

export function LevelCard({ forecast, onExplain }: LevelCardProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const nowMs = useNow();
  const isOutdated = useIsBulletinOutdated();
  const { formatLevel, speakLevel } = useForecastFormat();
  const rating = headlineRating(forecast);
  const { level, subdivision } = rating;
  const course = dayCourse(forecast);
  // The scale's sentences describe dry slabs, so a level owed to wet snow is told by its problem.
  const leader = leadingProblems(forecast.problemDetails).find(
    (problem) => problem.rating?.level === level,
  );

  return (
    <Card className="gap-3 p-4">
      <Flanked
        leading={
          <Touchable
            aria-label={speakLevel(rating)}
            onPress={() => onExplain({ kind: "level", level })}
          >
            <ForecastBadge size={76} rating={rating} />
          </Touchable>
        }
      >
        <Touchable
          onPress={() =>
            onExplain({ kind: subdivision ? "subdivision" : "level", level })
          }
        >
          <Text variant="display">{formatLevel(rating)}</Text>
          <Text>
            {t(`bulletin.subdivision.${subdivision ?? "none"}`, { level })}
            {"\u00A0"}
            <Icon name="information-circle-outline" size={16} tone="accent" />
          </Text>
          <Text variant="caption" tone="muted">
            {format.zoned(
              t(isOutdated ? "bulletin.expired" : "bulletin.validUntil", {
                time: format.dateTime(forecast.validUntil, nowMs),
              }),
              nowMs,
            )}
          </Text>
        </Touchable>
      </Flanked>
      <ForecastScale level={level} />
      <Text>
        {t(
          leader?.isWet
            ? `explain.${leader.type}.meaning`
            : `explain.level${level}.meaning`,
        )}
      </Text>
      {course && <Course {...course} />}
    </Card>
  );
}

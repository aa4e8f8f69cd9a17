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
import { useLocale } from "../../providers";
import { useBulletinNow } from "../BulletinProvider";
import { ForecastBadge } from "../symbols/LevelBadge";
import { ForecastScale } from "../symbols/ForecastScale";
import { useForecastFormat, useIsBulletinOutdated } from "../useForecastFormat";
import { courseText } from "../wording";
import type { Topic } from "./Explanation";
import { SharedForecast } from "./SharedForecast";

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
      <Text tone="muted">{locale.t("detail.courseHint")}</Text>
    </View>
  );
}

type LevelCardProps = { forecast: Forecast; onExplain: (topic: Topic) => void };

export function LevelCard({ forecast, onExplain }: LevelCardProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const nowMs = useBulletinNow();
  const isOutdated = useIsBulletinOutdated();
  const { formatLevel, speakLevel } = useForecastFormat();
  const rating = headlineRating(forecast);
  const { level, subdivision } = rating;
  const course = dayCourse(forecast);
  const leader = leadingProblems(forecast.problemDetails).find(
    (problem) => problem.rating?.level === level,
  );
  const levelTopic: Topic = {
    kind: "level",
    level,
    wetProblem: leader?.isWet ? leader.type : undefined,
  };

  return (
    <Card className="gap-3 p-4">
      <Flanked
        leading={
          <Touchable
            aria-label={speakLevel(rating)}
            onPress={() => onExplain(levelTopic)}
          >
            <ForecastBadge size={76} rating={rating} />
          </Touchable>
        }
      >
        <Touchable
          onPress={() =>
            onExplain(subdivision ? { kind: "subdivision", level } : levelTopic)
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
      {course && <Course {...course} />}
      <SharedForecast regionId={forecast.id} />
    </Card>
  );
}

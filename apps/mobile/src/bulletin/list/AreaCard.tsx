import {
  groupByCountryPart,
  summarizeForecast,
  type ForecastGroup,
  type Period,
} from "@lavina/domain";
import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Card, Icon, Text, Touchable } from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import { LocatorMap } from "../map/LocatorMap";
import { useForecastFormat } from "../useForecastFormat";
import {
  capitalize,
  formatProblemNames,
  formatProblemZone,
  speakProblem,
} from "../wording";
import { AreaRegions, type AreaActions } from "./AreaRegions";
import { appendAspects, CourseChip, ForecastRow } from "./ForecastRow";

const LOCATOR_WIDTH = 104;
const MAX_NAME_COUNT = 3;

/** The names of a small area's regions, or of a larger one's main parts of the country. */
function useLocationText(regionIds: string[]): string {
  const { t } = useLocale();
  const { regionById } = useBulletin();
  const names =
    regionIds.length <= MAX_NAME_COUNT
      ? regionIds.map((id) => regionById.get(id)?.name)
      : groupByCountryPart(regionIds).map(
          ({ part }) => part && t(`bulletin.part.${part}`),
        );
  const text = names.slice(0, MAX_NAME_COUNT).filter(Boolean).join(", ");
  return names.length > MAX_NAME_COUNT ? `${text},\u00A0…` : text;
}

type AreaCardProps = AreaActions & { area: ForecastGroup; period: Period };

/** One forecast, and where it holds. It opens to its regions. */
export const AreaCard = memo(function AreaCard({
  area: { forecast, regionIds },
  period,
  ...actions
}: AreaCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { formatLevel, markText, speakLevel } = useForecastFormat();
  const isCramped = useIsCramped();
  const [isOpen, setOpen] = useState(false);
  const summary = summarizeForecast(forecast, period);
  const { rating, topProblems } = summary;
  const regionCount = t("bulletin.regionCount", { count: regionIds.length });
  const location = useLocationText(regionIds);
  const noRating = t("bulletin.unrated.noRating");
  const sentence = [
    rating
      ? speakLevel(rating, (level) => `${regionCount}: ${level}`)
      : `${regionCount}: ${noRating}`,
    ...topProblems.map((problem) => speakProblem(problem, locale)),
    location,
  ];

  return (
    <Card>
      <Touchable
        aria-label={sentence.join(". ")}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="gap-1 pb-1.5 pl-3 pr-2 pt-2.5"
      >
        <ForecastRow summary={summary}>
          {topProblems.length === 0 && (
            <Text variant="label">
              {rating ? formatLevel(rating) : noRating}
            </Text>
          )}
          {topProblems.map((problem, index) => {
            const zone = appendAspects(
              formatProblemZone(problem, locale),
              problem,
              summary,
              locale,
            );
            const caption = capitalize(zone) || t("bulletin.area.noZone");
            return (
              <View key={problem.type}>
                <Text variant="label">
                  {formatProblemNames(problem.types, locale)}
                </Text>
                <View className="flex-row flex-wrap items-center gap-x-1.5">
                  <Text variant="caption" className="max-w-full">
                    {index === 0 ? markText(caption) : caption}
                  </Text>
                  {index === 0 && <CourseChip forecast={forecast} />}
                </View>
              </View>
            );
          })}
        </ForecastRow>
        <View className={isCramped ? "" : "flex-row items-center gap-2"}>
          <View className={isCramped ? "" : "flex-1"}>
            <View className="flex-row items-center gap-1">
              <Text variant="strong" tone="accent" className="shrink">
                {regionCount}
              </Text>
              <Icon
                name={isOpen ? "chevron-up" : "chevron-down"}
                size={18}
                tone="accent"
              />
            </View>
            <Text variant="caption" tone="muted">
              {location}
            </Text>
          </View>
          <LocatorMap
            regionId={forecast.id}
            width={LOCATOR_WIDTH}
            marksRegion={regionIds.length === 1}
          />
        </View>
      </Touchable>
      {isOpen && <AreaRegions regionIds={regionIds} {...actions} />}
    </Card>
  );
});

import {
  type AvalancheProblem,
  type CoreZone,
  type ProblemGroup,
  type ProblemType,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Card,
  Flanked,
  Icon,
  IconButton,
  IconTile,
  Text,
  Touchable,
} from "../../components";
import { useIsCramped, useLocale } from "../../providers";
import { CompassRose } from "../symbols/CompassRose";
import { ElevationMountain } from "../symbols/ElevationMountain";
import { ProblemPictogram } from "../symbols/ProblemPictogram";
import { useForecastFormat } from "../useForecastFormat";
import { aspectsText, bandText, capitalize, spokenZone } from "../wording";
import type { Topic } from "./Explanation";
import { Prose } from "./Prose";

type ZoneProps = { zone: CoreZone; onPress: () => void };

function Zone({ zone, onPress }: ZoneProps): ReactNode {
  const locale = useLocale();
  const isCramped = useIsCramped();
  const parts = [
    {
      part: "aspects" as const,
      picture: <CompassRose aspects={zone.aspects} size={96} />,
      text: aspectsText(zone.aspects, locale),
      isStated: zone.aspects.length > 0,
    },
    {
      part: "elevation" as const,
      picture: <ElevationMountain band={zone.band} size={96} />,
      text: bandText(zone.band, locale),
      isStated: zone.band !== null,
    },
  ];
  return (
    <Touchable
      aria-label={spokenZone(zone, locale)}
      onPress={onPress}
      className="flex-row flex-wrap gap-2 px-3 pb-3 pt-1"
    >
      {parts.map(({ part, picture, text, isStated }) => (
        <View
          key={part}
          className={`items-center ${isCramped ? "w-full" : "flex-1"}`}
        >
          {picture}
          <Text variant="label" className="max-w-full pt-2 text-center">
            {isStated ? capitalize(text) : locale.t("detail.zone.seeText")}
          </Text>
          {!isStated && (
            <Text
              variant="caption"
              tone="muted"
              className="max-w-full text-center"
            >
              {locale.t(`detail.zone.${part}NotStated`)}
            </Text>
          )}
        </View>
      ))}
    </Touchable>
  );
}

type ProblemActions = {
  onExplain: (topic: Topic) => void;
  onShowOnMap?: (type: ProblemType) => void;
};

type ProblemTitleProps = ProblemActions & { problem: AvalancheProblem };

function ProblemTitle({
  problem: { type, period, rating },
  onExplain,
  onShowOnMap,
}: ProblemTitleProps): ReactNode {
  const { t } = useLocale();
  const isCramped = useIsCramped();
  const { formatLevelNumber } = useForecastFormat();
  const name = t(`bulletin.problem.${type}`);
  const during = t(`bulletin.during.${period}`);
  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        onPress={() => onExplain({ kind: "problem", type })}
        className="flex-1 py-3 pl-3.5"
      >
        <Flanked
          leading={
            <IconTile>
              <ProblemPictogram type={type} />
            </IconTile>
          }
        >
          <Text variant="label">
            {name}
            {"\u00A0"}
            <Icon name="information-circle-outline" size={16} tone="accent" />
          </Text>
          <Text variant="caption" tone="muted">
            {rating
              ? formatLevelNumber(rating, (level) => `${during} · ${level}`)
              : during}
          </Text>
        </Flanked>
      </Touchable>
      {onShowOnMap && (
        <View className={isCramped ? "absolute right-1 top-2.5" : ""}>
          <IconButton
            icon="map-outline"
            label={t("detail.showProblem", { problem: name })}
            onPress={() => onShowOnMap(type)}
          />
        </View>
      )}
    </View>
  );
}

function haveSameZone(a: CoreZone, b: CoreZone | undefined): boolean {
  return (
    JSON.stringify([a.aspects, a.band]) ===
    JSON.stringify([b?.aspects, b?.band])
  );
}

type ProblemCardProps = ProblemActions & { group: ProblemGroup };

/** Problems that share a text. Neighbours that also share their slopes share one rose. */
export function ProblemCard({
  group: { problems, text },
  onExplain,
  onShowOnMap,
}: ProblemCardProps): ReactNode {
  return (
    <Card>
      {problems.map((problem, index) => (
        <View key={index}>
          <ProblemTitle
            problem={problem}
            onExplain={onExplain}
            onShowOnMap={onShowOnMap}
          />
          {!haveSameZone(problem, problems[index + 1]) && (
            <Zone
              zone={problem}
              onPress={() => onExplain({ kind: "zone", zone: problem })}
            />
          )}
        </View>
      ))}
      {text.length > 0 && (
        <View className="px-4 pb-4">
          <Prose blocks={text} />
        </View>
      )}
    </Card>
  );
}

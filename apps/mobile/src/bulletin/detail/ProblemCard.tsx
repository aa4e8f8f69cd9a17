import {
  type AvalancheProblem,
  type CoreZone,
  type ProblemGroup,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Card,
  Icon,
  IconTile,
  ListRow,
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
      picture: <CompassRose aspects={zone.aspects} size={96} />,
      text: aspectsText(zone.aspects, locale),
      isStated: zone.aspects.length > 0,
    },
    {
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
      {parts.map(({ picture, text, isStated }) => (
        <View
          key={text}
          className={`items-center ${isCramped ? "w-full" : "flex-1"}`}
        >
          {picture}
          <Text variant="label" className="max-w-full pt-2 text-center">
            {capitalize(text)}
          </Text>
          {!isStated && (
            <Text
              variant="caption"
              tone="muted"
              className="max-w-full text-center"
            >
              {locale.t("bulletin.zone.notStated")}
            </Text>
          )}
        </View>
      ))}
    </Touchable>
  );
}

type ProblemProps = {
  problem: AvalancheProblem;
  onExplain: (topic: Topic) => void;
};

function ProblemTitle({
  problem: { type, period, rating },
  onExplain,
}: ProblemProps): ReactNode {
  const { t } = useLocale();
  const { formatLevelNumber } = useForecastFormat();
  const during = t(`bulletin.during.${period}`);
  return (
    <ListRow
      title={t(`bulletin.problem.${type}`)}
      subtitle={
        rating
          ? formatLevelNumber(rating, (level) => `${during} · ${level}`)
          : during
      }
      leading={
        <IconTile>
          <ProblemPictogram type={type} />
        </IconTile>
      }
      trailing={<Icon name="information-circle-outline" tone="accent" />}
      onPress={() => onExplain({ kind: "problem", type })}
    />
  );
}

function haveSameZone(a: CoreZone, b: CoreZone | undefined): boolean {
  return (
    JSON.stringify([a.aspects, a.band]) ===
    JSON.stringify([b?.aspects, b?.band])
  );
}

type ProblemCardProps = {
  group: ProblemGroup;
  onExplain: (topic: Topic) => void;
};

/** Problems that share a text. Neighbours that also share their slopes share one rose. */
export function ProblemCard({
  group: { problems, text },
  onExplain,
}: ProblemCardProps): ReactNode {
  return (
    <Card>
      {problems.map((problem, index) => (
        <View key={index}>
          <ProblemTitle problem={problem} onExplain={onExplain} />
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

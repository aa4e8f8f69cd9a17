import {
  SUBDIVISIONS,
  type CoreZone,
  type DangerLevel,
  type ProblemType,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Sheet, Text } from "../../components";
import { useLocale, type Locale } from "../../providers";
import { CompassRose } from "../symbols/CompassRose";
import { ElevationMountain } from "../symbols/ElevationMountain";
import { LevelBadge } from "../symbols/LevelBadge";
import { ProblemPictogram } from "../symbols/ProblemPictogram";

export type Topic =
  /** `wetProblem` is set if the level comes from wet or gliding snow. */
  | { kind: "level"; level: DangerLevel; wetProblem?: ProblemType }
  | { kind: "subdivision"; level: DangerLevel }
  | { kind: "problem"; type: ProblemType }
  | { kind: "zone"; zone: CoreZone };

const PARTS = ["meaning", "signs", "advice"] as const;

type Presentation = {
  title: string;
  picture: ReactNode;
  texts: `level${DangerLevel}` | "subdivision" | "zone" | ProblemType;
};

function present(topic: Topic, { t }: Locale): Presentation {
  switch (topic.kind) {
    case "level":
      return {
        title: `${topic.level} · ${t(`bulletin.level.${topic.level}`)}`,
        picture: (
          <LevelBadge
            size={64}
            rating={{ level: topic.level, subdivision: null }}
          />
        ),
        texts: `level${topic.level}`,
      };
    case "subdivision":
      return {
        title: t("explain.subdivision.title"),
        picture: SUBDIVISIONS.map((subdivision) => (
          <LevelBadge
            key={subdivision}
            size={56}
            rating={{ level: topic.level, subdivision }}
          />
        )),
        texts: "subdivision",
      };
    case "problem":
      return {
        title: t(`bulletin.problem.${topic.type}`),
        picture: <ProblemPictogram type={topic.type} size={72} />,
        texts: topic.type,
      };
    case "zone":
      return {
        title: t("explain.zone.title"),
        picture: (
          <>
            <CompassRose aspects={topic.zone.aspects} size={96} />
            <ElevationMountain band={topic.zone.band} size={96} />
          </>
        ),
        texts: "zone",
      };
  }
}

/** The scale's own sentences describe dry slabs, so a wet level has others. */
function getPartText(
  topic: Topic,
  { texts }: Presentation,
  part: (typeof PARTS)[number],
  { t }: Locale,
): string {
  const generalText = t(`explain.${texts}.${part}`);
  if (topic.kind !== "level" || !topic.wetProblem) return generalText;
  if (part === "meaning") return t(`explain.wetLevel.${topic.level}`);
  if (part === "advice" && topic.level >= 4) return generalText;
  return t(`explain.${topic.wetProblem}.${part}`);
}

type ExplanationProps = {
  topic: Topic;
  onClose: () => void;
  children?: ReactNode;
};

/** Ships with the app, so that it works before any sync. */
export function Explanation({
  topic,
  onClose,
  children,
}: ExplanationProps): ReactNode {
  const locale = useLocale();
  const presentation = present(topic, locale);
  const { title, picture } = presentation;
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="flex-row justify-center gap-3">{picture}</View>
      <Card className="gap-3 p-4">
        <Text variant="caption" tone="muted">
          {locale.t("explain.general")}
        </Text>
        {PARTS.map((part) => (
          <View key={part}>
            <Text role="heading" variant="strong">
              {locale.t(`explain.${part}`)}
            </Text>
            <Text>{getPartText(topic, presentation, part, locale)}</Text>
          </View>
        ))}
      </Card>
      {children}
    </Sheet>
  );
}

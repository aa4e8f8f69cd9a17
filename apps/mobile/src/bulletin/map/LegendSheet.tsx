import { DANGER_LEVELS } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Defs, Rect } from "react-native-svg";
import { ListRow, RowGroup, Sheet, Text } from "../../components";
import { useLocale } from "../../providers";
import { LevelBadge } from "../symbols/LevelBadge";
import { Dots, usePatternId } from "../symbols/patterns";
import { DOT_SPACING } from "./LevelPatterns";

type DotsSwatchProps = { size: number };

export function DotsSwatch({ size }: DotsSwatchProps): ReactNode {
  const id = usePatternId();
  return (
    <View
      aria-hidden
      className="overflow-hidden border border-black/20 bg-white"
      style={{ width: size, height: size, borderRadius: size * 0.26 }}
    >
      <Svg width={size} height={size}>
        <Defs>
          <Dots id={id} size={DOT_SPACING} />
        </Defs>
        <Rect width={size} height={size} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

type LegendSheetProps = { onClose: () => void };

export function LegendSheet({ onClose }: LegendSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet title={t("bulletin.legend.title")} onClose={onClose}>
      <Text>{t("bulletin.legend.intro")}</Text>
      <RowGroup>
        {DANGER_LEVELS.map((level) => (
          <ListRow
            key={level}
            leading={<LevelBadge rating={{ level, subdivision: null }} />}
            title={t(`bulletin.level.${level}`)}
            subtitle={t(`explain.level${level}.meaning`)}
          />
        ))}
        <ListRow
          leading={<DotsSwatch size={44} />}
          title={t("bulletin.legend.dots")}
          subtitle={t("explain.subdivision.meaning")}
        />
        <ListRow
          leading={<LevelBadge rating={null} />}
          title={t("bulletin.unrated.noRating")}
          subtitle={t("bulletin.unratedBody.noRating")}
        />
      </RowGroup>
    </Sheet>
  );
}

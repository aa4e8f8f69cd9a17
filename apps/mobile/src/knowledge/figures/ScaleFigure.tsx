import { DANGER_LEVELS, type DangerLevel } from "@lavina/domain";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { LevelBadge } from "../../bulletin";
import { DangerColors, Fonts } from "../../constants";
import { useLocale, useTheme } from "../../providers";
import { Drawing, DRAWING_WIDTH, Label, LegendRow } from "./drawing";

const BASE_Y = 112;
const STEP_WIDTH = DRAWING_WIDTH / DANGER_LEVELS.length;
/** Schematic: it shows that danger grows faster than the number, and is no measurement. */
const GROWTH_PER_LEVEL = 1.6;
const SAMPLES_PER_LEVEL = 12;

function curve(fromLevel: number, toLevel: number): string {
  const length = (toLevel - fromLevel) * SAMPLES_PER_LEVEL + 1;
  return Array.from({ length }, (_, sample) => {
    const level = fromLevel + sample / SAMPLES_PER_LEVEL;
    const share = GROWTH_PER_LEVEL ** (level - DANGER_LEVELS.length);
    return `${level * STEP_WIDTH} ${BASE_Y * (1 - share)}`;
  }).join("L");
}

function band(level: DangerLevel): string {
  return `M${curve(level - 1, level)}V${BASE_Y}h${-STEP_WIDTH}z`;
}

export function ScaleFigure(): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <>
      <Drawing height={BASE_Y + 18} label={t("knowledge.scale.label")}>
        {DANGER_LEVELS.map((level) => (
          <Path
            key={level}
            d={band(level)}
            fill={DangerColors[level]}
            stroke={colors.card}
            strokeWidth={1}
          />
        ))}
        <Path
          d={`M${curve(0, DANGER_LEVELS.length)}`}
          fill="none"
          stroke={colors.ink}
          strokeWidth={1.5}
        />
        <Path
          d={`M0 ${BASE_Y}H${DRAWING_WIDTH}M6 64V6m-4 5 4-5 4 5`}
          fill="none"
          stroke={colors.muted}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Label x={16} y={15} textAnchor="start" fill={colors.muted}>
          {t("knowledge.scale.axis")}
        </Label>
        {DANGER_LEVELS.map((level) => (
          <Label
            key={level}
            x={(level - 0.5) * STEP_WIDTH}
            y={BASE_Y + 15}
            fontSize={14}
            fontFamily={Fonts.display}
            fill={colors.ink}
          >
            {level}
          </Label>
        ))}
      </Drawing>
      {DANGER_LEVELS.map((level) => (
        <LegendRow
          key={level}
          symbol={
            <LevelBadge size={38} rating={{ level, subdivision: null }} />
          }
          spokenSymbol={t("bulletin.levelNumber", { level })}
          title={t(`bulletin.level.${level}`)}
          detail={t(`knowledge.scale.snowpack.${level}`)}
        />
      ))}
    </>
  );
}

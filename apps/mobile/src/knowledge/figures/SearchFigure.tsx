import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";
import { useLocale, useTheme } from "../../providers";
import { Marker } from "../Marker";
import { Drawing, Label, LegendRow, Pin } from "./drawing";
import { useArticleFormat } from "./useArticleFormat";

const SLOW_FROM_M = 10;
const FINE_SEARCH_FROM_M = 3;
const PROBE_SPACING_CM = 25;

const PHASES = [
  { name: "signal", letter: "A", x: 140, y: 84 },
  { name: "coarse", letter: "B", x: 34, y: 186 },
  { name: "fine", letter: "C", x: 191, y: 68 },
  { name: "probe", letter: "D", x: 191, y: 168 },
] as const;

const ROUND = {
  fill: "none",
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;
const CROWN = "M48 20l13-8 11 5 15-9 14 7 11-4 14 9";
const FLANKS =
  "C134 60 168 120 170 182c2 42-38 62-84 62S0 224 2 182C4 120 40 60 48 20z";
const CLOSE_UP_RADIUS = 39;

/** On this spiral the holes are as far apart as its turns. */
function onSpiral(holes: number): [x: number, y: number] {
  const spacing = 12;
  const angle = Math.sqrt(4 * Math.PI * holes);
  const radius = (spacing * angle) / (2 * Math.PI);
  return [Math.cos(angle) * radius, Math.sin(angle) * radius];
}
const PROBE_HOLES = Array.from({ length: 21 }, (_, hole) => onSpiral(hole));
const SPIRAL = `M${Array.from({ length: 81 }, (_, sample) => onSpiral(20 * (sample / 80) ** 2).join(" ")).join("L")}`;

/** The avalanche from above, flowing down the page. */
function Overview(): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <>
      <Path d={CROWN + FLANKS} fill={colors.tint} stroke={colors.water} />
      <Path {...ROUND} d={CROWN} stroke={colors.ink} strokeWidth={2} />
      <Path
        {...ROUND}
        d="M70 1c22 10-4 18 12 26s4 10 5 12"
        stroke={colors.muted}
        strokeDasharray="2 3"
      />
      <Path
        {...ROUND}
        d="M83 42l10 10m0-10-10 10"
        stroke={colors.ink}
        strokeWidth={2.5}
      />
      <Path
        {...ROUND}
        d="M98 44l42-12"
        stroke={colors.muted}
        strokeWidth={0.8}
      />
      <Label x={144} y={35} textAnchor="start" fill={colors.ink}>
        {t("knowledge.search.lastSeen")}
      </Label>

      {/* The field lines of the buried transceiver, along which the arrow leads. */}
      <G transform="translate(106 202)" fill="none" stroke={colors.water}>
        {[-18, -12, -6, 6, 12, 18].map((offset) => (
          <Ellipse
            key={offset}
            cy={offset}
            rx={Math.abs(offset) * 1.7}
            ry={Math.abs(offset)}
          />
        ))}
      </G>
      <G {...ROUND} stroke={colors.accent} strokeWidth={2.2}>
        <Path d="M88 58v12h32v26H44v26h92v26H62" strokeDasharray="5 5" />
        <Path d="M86 91l-6 5 6 5M88 117l6 5-6 5M102 143l-6 5 6 5" />
        <Path d="M62 148c-22 16-16 52 34 54m-7-6 7 6-7 5" />
      </G>
      <Circle cx={62} cy={148} r={3.5} fill={colors.accent} />
      <Path
        {...ROUND}
        d="M112 196l80-72M115 202l66-4"
        stroke={colors.muted}
        strokeWidth={0.8}
        strokeDasharray="1 3"
      />
      <Circle
        cx={106}
        cy={202}
        r={5.5}
        fill={colors.ink}
        stroke={colors.card}
        strokeWidth={1.5}
      />
    </>
  );
}

function CloseUps(): ReactNode {
  const { colors } = useTheme();
  const lens = (
    <Circle r={CLOSE_UP_RADIUS} fill={colors.tint} stroke={colors.water} />
  );
  return (
    <>
      <G transform="translate(220 96)">
        {lens}
        {[0, 90, 180, 270].map((angleDeg) => (
          <Path
            key={angleDeg}
            {...ROUND}
            d="M9 0h20m-6-5 6 5-6 5"
            transform={`rotate(${angleDeg})`}
            stroke={colors.accent}
            strokeWidth={2.2}
          />
        ))}
        <Circle r={4} fill={colors.ink} />
      </G>
      <G transform="translate(220 196)">
        {lens}
        <Path
          {...ROUND}
          d={SPIRAL}
          stroke={colors.accent}
          strokeOpacity={0.5}
        />
        {PROBE_HOLES.map(([x, y], hole) => (
          <Circle key={hole} cx={x} cy={y} r={2.2} fill={colors.accent} />
        ))}
        <Circle r={3.2} fill={colors.ink} />
      </G>
    </>
  );
}

export function SearchFigure(): ReactNode {
  const { t } = useLocale();
  const format = useArticleFormat();
  const { colors } = useTheme();
  const distances = {
    slowFrom: format.distance(SLOW_FROM_M),
    fineFrom: format.distance(FINE_SEARCH_FROM_M),
    spacing: format.quantity("snowCm", PROBE_SPACING_CM),
  };
  return (
    <>
      <Drawing height={246} label={t("knowledge.search.label")}>
        <Overview />
        <CloseUps />
        {PHASES.map(({ name, ...pin }) => (
          <Pin key={name} {...pin} colors={colors} />
        ))}
      </Drawing>
      {PHASES.map(({ name, letter }) => (
        <LegendRow
          key={name}
          symbol={<Marker label={letter} />}
          title={t(`knowledge.search.${name}.title`)}
          detail={t(`knowledge.search.${name}.detail`, distances)}
        />
      ))}
    </>
  );
}

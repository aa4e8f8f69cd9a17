import { scaleLinear } from "d3-scale";
import { curveMonotoneX, line } from "d3-shape";
import { Fragment, type ReactNode } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { Text } from "../../components";
import { Fonts } from "../../constants";
import { useLocale, useTheme } from "../../providers";
import { Drawing, DRAWING_WIDTH, Label } from "./drawing";

/** With head and chest buried: Rauch et al. 2024, and Falk et al. 1994 for 35 minutes. */
const FINDINGS = [
  {
    when: "within",
    minutes: 10,
    share: 0.9,
    label: { dx: 12, dy: 0, textAnchor: "start" },
  },
  {
    when: "at",
    minutes: 35,
    share: 0.3,
    label: { dx: 9, dy: -21, textAnchor: "start" },
  },
  {
    when: "beyond",
    minutes: 130,
    share: 0.07,
    label: { dx: 6, dy: -30, textAnchor: "end" },
  },
] as const;
type Finding = (typeof FINDINGS)[number];

const [FIRST, , LAST] = FINDINGS;
const x = scaleLinear([0, LAST.minutes], [38, DRAWING_WIDTH - 7]);
const y = scaleLinear([0, 1], [156, 8]);

const CURVE = line<Finding>(
  ({ minutes }) => x(minutes),
  ({ share }) => y(share),
).curve(curveMonotoneX)(FINDINGS);

export function SurvivalFigure(): ReactNode {
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const whenOf = ({ when, minutes }: Finding): string =>
    t(`knowledge.survival.${when}`, { minutes });
  const spoken = FINDINGS.map(
    (finding) => `${format.percent(finding.share)} ${whenOf(finding)}`,
  );
  return (
    <>
      <Text variant="label">{t("knowledge.survival.title")}</Text>
      <Drawing height={190} label={spoken.join(", ")}>
        <Path d={`${CURVE}V${y(0)}H${x(FIRST.minutes)}z`} fill={colors.tint} />
        {[0, 0.5, 1].map((share) => (
          <Fragment key={share}>
            <Path d={`M${x(0) - 3} ${y(share)}h3`} stroke={colors.muted} />
            <Label
              x={x(0) - 6}
              y={y(share) + 4}
              textAnchor="end"
              fill={colors.muted}
            >
              {format.percent(share)}
            </Label>
          </Fragment>
        ))}
        {[0, 30, 60, 90, 120].map((minutes) => (
          <Fragment key={minutes}>
            <Path d={`M${x(minutes)} ${y(0)}v3`} stroke={colors.muted} />
            <Label x={x(minutes)} y={y(0) + 15} fill={colors.muted}>
              {format.figure(minutes)}
            </Label>
          </Fragment>
        ))}
        <Label x={x(LAST.minutes / 2)} y={y(0) + 30} fill={colors.muted}>
          {t("knowledge.survival.axis")}
        </Label>
        <Rect
          x={x(0)}
          y={y(FIRST.share)}
          width={x(FIRST.minutes) - x(0)}
          height={y(0) - y(FIRST.share)}
          fill={colors.water}
        />
        <Path
          d={`M${x(0)} ${y(1)}V${y(0)}H${DRAWING_WIDTH}`}
          fill="none"
          stroke={colors.muted}
        />
        <Path
          d={`M${x(0)} ${y(FIRST.share)}H${x(FIRST.minutes)}${CURVE}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.2}
        />
        {FINDINGS.map((finding) => {
          const { dx, dy, textAnchor } = finding.label;
          const [cx, cy] = [x(finding.minutes), y(finding.share)];
          return (
            <Fragment key={finding.when}>
              <Circle
                cx={cx}
                cy={cy}
                r={4.5}
                fill={colors.accent}
                stroke={colors.card}
                strokeWidth={1.5}
              />
              <Label
                x={cx + dx}
                y={cy + dy}
                textAnchor={textAnchor}
                fontFamily={Fonts.display}
                fontSize={19}
                fill={colors.ink}
              >
                {format.percent(finding.share)}
              </Label>
              <Label
                x={cx + dx}
                y={cy + dy + 13}
                textAnchor={textAnchor}
                fill={colors.muted}
              >
                {whenOf(finding)}
              </Label>
            </Fragment>
          );
        })}
      </Drawing>
    </>
  );
}

import { WEATHER_HOURS } from "@lavina/domain";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { useLocale, useTheme } from "../../providers";
import { AxisLabel } from "./marks";
import { FRAME, type Plot } from "./plot";
import type { Span, TimeAxis } from "./timeAxis";

const LABEL_Y = FRAME.bottom + 13;
const CHARACTER_WIDTH = 6.5;

const widthOf = (label: string): number => (label.length + 1) * CHARACTER_WIDTH;

/** The larger part of `span` that `taken` leaves free. */
function freePart(span: Span, taken: Span | null): Span {
  if (!taken) return span;
  const before = { from: span.from, to: Math.min(span.to, taken.from) };
  const after = { from: Math.max(span.from, taken.to), to: span.to };
  return before.to - before.from > after.to - after.from ? before : after;
}

type TimeLabelsProps = { axis: TimeAxis; x: Plot["x"] };

/** "Now" with its pointer, and the name of each day that has room beside it. */
export function TimeLabels({ axis, x }: TimeLabelsProps): ReactNode {
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const half = widthOf(t("weather.now")) / 2;
  const nowX = x(axis.now ?? 0);
  const labelX = Math.min(nowX, x(WEATHER_HOURS) + FRAME.rightMargin - half);
  const taken =
    axis.now === null ? null : { from: labelX - half, to: labelX + half };

  return (
    <>
      {axis.days.map((day) => {
        const label = format.weekday(day.value);
        const { from, to } = freePart(
          { from: x(day.from), to: x(day.to) },
          taken,
        );
        return (
          to - from >= widthOf(label) && (
            <AxisLabel key={day.value} x={(from + to) / 2} y={LABEL_Y}>
              {label}
            </AxisLabel>
          )
        );
      })}
      {taken && (
        <>
          <Path
            d={`M${nowX} ${FRAME.top}V${FRAME.bottom + 1}l-3 4h6l-3-4`}
            stroke={colors.muted}
            fill={colors.muted}
          />
          <AxisLabel isStrong x={labelX} y={LABEL_Y}>
            {t("weather.now")}
          </AxisLabel>
        </>
      )}
    </>
  );
}

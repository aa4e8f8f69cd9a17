import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { Card, Text } from "../../components";
import { useLocale } from "../../providers";
import { FreezingMark, GapMark, NightMark, PastMark } from "./marks";

const SWATCH = { x: 1, y: 1, width: 21, height: 16 };

type ChartLegendProps = { hasPast: boolean; hasGaps: boolean };

export const ChartLegend = memo(function ChartLegend({
  hasPast,
  hasGaps,
}: ChartLegendProps): ReactNode {
  const { t } = useLocale();
  const entries = [
    { Mark: NightMark, label: t("weather.night") },
    { Mark: FreezingMark, label: t("weather.freezing") },
    ...(hasPast ? [{ Mark: PastMark, label: t("weather.past") }] : []),
    ...(hasGaps ? [{ Mark: GapMark, label: t("weather.noData") }] : []),
  ];
  return (
    <Card
      aria-hidden
      className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-3.5 py-2.5"
    >
      {entries.map(({ Mark, label }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          <Svg width={SWATCH.width + 2} height={SWATCH.height + 2}>
            <Mark {...SWATCH} />
          </Svg>
          <Text variant="caption" tone="muted" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
});

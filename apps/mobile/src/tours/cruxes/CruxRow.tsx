import type { ReactNode } from "react";
import { View } from "react-native";
import { Flanked, Icon, Text, Touchable } from "../../components";
import { SlopeMatchColors } from "../../constants";
import { useIsCramped } from "../../providers";
import { UNKNOWN_SLOPE_COLOR } from "../slopeBands";
import { Swatch } from "../Swatch";
import { CruxNumber } from "./CruxNumber";
import type { CruxTexts } from "./useCruxFormat";

type CruxRowProps = { number: number; texts: CruxTexts; onPress: () => void };

export function CruxRow({ number, texts, onPress }: CruxRowProps): ReactNode {
  const isStacked = useIsCramped();
  // A problem without a zone is stated once, above the list.
  const matchLines = texts.matchLines.filter(({ kind }) => kind !== "noZone");
  const length = (
    <View className="flex-row items-center gap-0.5 pt-0.5">
      <Text variant="note" tone="muted">
        {texts.length}
      </Text>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </View>
  );
  return (
    <Touchable
      aria-label={texts.spoken}
      onPress={onPress}
      className="px-3.5 py-2.5"
    >
      <Flanked
        leading={<CruxNumber number={number} />}
        trailing={isStacked && length}
      >
        <View className="flex-row items-start gap-2">
          <Text variant="label" className="flex-1">
            {texts.title}
          </Text>
          {!isStacked && length}
        </View>
        <Text variant="caption" tone="muted">
          {texts.location}
        </Text>
        {matchLines.map(({ kind, text }) => (
          <View key={kind} className="flex-row gap-1.5 pt-0.5">
            <Swatch
              color={kind ? SlopeMatchColors[kind] : UNKNOWN_SLOPE_COLOR}
            />
            <Text variant="note" className="shrink">
              {text}
            </Text>
          </View>
        ))}
      </Flanked>
    </Touchable>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Flanked, Icon, Text, Touchable } from "../../components";
import { SlopeMatchColors } from "../../constants";
import { UNKNOWN_SLOPE_COLOR } from "../slopeBands";
import { Swatch } from "../Swatch";
import { CruxNumber } from "./CruxNumber";
import type { CruxTexts } from "./useCruxFormat";

type CruxRowProps = { number: number; texts: CruxTexts; onPress: () => void };

export function CruxRow({ number, texts, onPress }: CruxRowProps): ReactNode {
  // A problem without a zone is stated once, above the list.
  const matchLines = texts.matchLines.filter(({ kind }) => kind !== "noZone");
  return (
    <Touchable
      aria-label={texts.spoken}
      onPress={onPress}
      className="px-3.5 py-2.5"
    >
      <Flanked
        leading={<CruxNumber number={number} />}
        trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {texts.title}
          </Text>
          <Text variant="note" tone="muted">
            {texts.length}
          </Text>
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

import type { Forecast, TextBlock } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../components";
import { useLocale } from "../../providers";
import { Prose } from "./Prose";

export const TEXT_NAMES = [
  "summary",
  "snowpack",
  "weatherForecast",
  "weatherReview",
  "outlook",
] as const satisfies (keyof Forecast)[];
export type TextName = (typeof TEXT_NAMES)[number];

type FoldedTextProps = {
  name: TextName;
  blocks: TextBlock[];
};

/** A row that expands to one of the bulletin's long texts. */
export function FoldedText({ name, blocks }: FoldedTextProps): ReactNode {
  const { t } = useLocale();
  const [isExpanded, setExpanded] = useState(false);
  const title = t(`detail.text.${name}`);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
      >
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          tone="muted"
        />
      </Touchable>
      {isExpanded && (
        <View className="px-4 pb-4">
          <Prose blocks={blocks.filter(({ text }) => text !== title)} />
        </View>
      )}
    </View>
  );
}

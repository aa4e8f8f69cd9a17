import type { ReactNode } from "react";
import { View } from "react-native";
import { MapColors } from "../colors";
import { MapText } from "./MapText";

/** Visible around a white swatch on a light card, and around a dark one on a dark card. */
const SWATCH_BORDER = `${MapColors.unknown}99`;

type SwatchProps = { color: string; text: string };

export function Swatch({ color, text }: SwatchProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-[5px]">
      <View
        className="h-[14px] w-[14px] rounded-[4px] border"
        style={{ backgroundColor: color, borderColor: SWATCH_BORDER }}
      />
      <MapText variant="note" className="shrink">
        {text}
      </MapText>
    </View>
  );
}

type LegendKeyProps = { label: string; items: SwatchProps[] };

export function LegendKey({ label, items }: LegendKeyProps): ReactNode {
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row flex-wrap gap-x-[10px] gap-y-[2px]"
    >
      {items.map((item) => (
        <Swatch key={item.text} {...item} />
      ))}
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../components";

type MarkerProps = { label: string };

/** A step's number, or the letter of a place in a figure. */
export function Marker({ label }: MarkerProps): ReactNode {
  return (
    <View className="min-h-[1.625rem] min-w-[1.625rem] items-center justify-center rounded-full bg-accent px-1">
      <Text variant="strong" tone="card" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components";
import { FontSizes } from "../../constants";

const [fontSize, lineHeight] = FontSizes.xl;

type CruxNumberProps = { number: number };

/** The same disc as on the map and the profile. */
export function CruxNumber({ number }: CruxNumberProps): ReactNode {
  return (
    <View
      aria-hidden
      className="h-[32px] min-w-[32px] items-center justify-center rounded-full bg-ink px-[4px]"
    >
      <Text
        variant="heading"
        tone="card"
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {number}
      </Text>
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";

type SwatchProps = { color: string };

/** As high as a line of caption text, so that it aligns with the first line beside it. */
export function Swatch({ color }: SwatchProps): ReactNode {
  return (
    <View className="h-[1.1875rem] justify-center">
      <View
        className="h-[14px] w-[14px] rounded-[4px] border border-black/20 dark:border-white"
        style={{ backgroundColor: color }}
      />
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";

type CardSliceProps = { index: number; count: number; children: ReactNode };

/** One row's share of a card, for lists that draw only the rows in view. */
export function CardSlice({
  index,
  count,
  children,
}: CardSliceProps): ReactNode {
  const top = index === 0 ? "rounded-t-2xl border-t" : "";
  const bottom = index === count - 1 ? "rounded-b-2xl" : "";
  return (
    <View className={`border-x border-b border-line bg-card ${top} ${bottom}`}>
      {children}
    </View>
  );
}

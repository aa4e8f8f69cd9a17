import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { FloatingShadow } from "../../constants";

export function FloatingCard({
  className = "",
  ...props
}: ViewProps): ReactNode {
  return (
    <View
      className={`rounded-2xl border border-line bg-card ${className}`}
      style={FloatingShadow}
      {...props}
    />
  );
}

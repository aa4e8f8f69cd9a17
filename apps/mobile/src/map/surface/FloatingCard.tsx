import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { FloatingShadow } from "../../constants";

/** Text over the map grows less than elsewhere, so that some map stays in sight. */
export const MAX_TEXT_SCALE = 1.4;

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

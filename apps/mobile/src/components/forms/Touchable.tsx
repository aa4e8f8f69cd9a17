import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** Anything that can be tapped: a button to screen readers, and dimmed while pressed. */
export function Touchable({
  className = "",
  ...props
}: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`active:opacity-70 ${className}`}
      {...props}
    />
  );
}

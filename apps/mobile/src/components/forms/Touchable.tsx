import { useContext, useId, type ReactNode } from "react";
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
} from "react-native";
import { SheetPhaseContext } from "../sheet/sheetPhase";
import { acceptTap, type Tap } from "./doubleTap";

type TouchableProps = PressableProps & {
  /** For a stepper, where every tap counts, however fast. */
  isRepeatable?: boolean;
};

function getTapKind(
  role: TouchableProps["role"],
  isRepeatable: boolean,
): Tap["kind"] {
  if (isRepeatable) return "stepper";
  return role === "checkbox" || role === "switch" ? "toggle" : undefined;
}

/** Anything that can be tapped. It is dimmed while pressed, and a double tap acts once. */
export function Touchable({
  role = "button",
  className = "",
  isRepeatable = false,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const controlId = useId();
  const sheetPhase = useContext(SheetPhaseContext);

  function handlePress(event: GestureResponderEvent): void {
    if (sheetPhase === "dismissing") return;
    const isAccepted = acceptTap({
      // The touch's own time: rendering the next screen can delay this handler.
      timeMs: event.timeStamp,
      pageX: event.nativeEvent.pageX,
      pageY: event.nativeEvent.pageY,
      isInSheet: sheetPhase !== null,
      controlId,
      kind: getTapKind(role, isRepeatable),
    });
    if (isAccepted) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}

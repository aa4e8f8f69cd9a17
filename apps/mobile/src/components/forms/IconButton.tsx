import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { FloatingShadow, type Palette } from "../../constants";
import { useTheme } from "../../providers";
import { Icon, type IconName } from "../media";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** "floating" is for buttons over a map. */
  variant?: "plain" | "card" | "floating";
  tone?: keyof Palette;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a stepper, where every tap counts, however fast. */
  isRepeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone = variant === "plain" ? "accent" : "ink",
  isBusy = false,
  isDisabled = false,
  isRepeatable = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={variant === "floating" ? FloatingShadow : undefined}
      className={`h-[48px] w-[48px] items-center justify-center rounded-full ${variant === "plain" ? "" : "border border-line bg-card"}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} size={24} tone={isDisabled ? "line" : tone} />
      )}
    </Touchable>
  );
}

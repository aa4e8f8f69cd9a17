import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../../providers";
import { Icon, Text, type IconName } from "../media";
import { Touchable } from "./Touchable";

const GROUNDS = { primary: "bg-accent", secondary: "bg-tint", plain: "" };

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof GROUNDS;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  isDisabled = false,
  isBusy = false,
  className = "",
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const activeTone = variant === "primary" ? "card" : "accent";
  const tone = isDisabled ? "muted" : activeTone;
  const ground =
    isDisabled && variant !== "plain" ? "bg-line" : GROUNDS[variant];
  return (
    <Touchable
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={() => onPress()}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-[14px] px-4 py-2 ${ground} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

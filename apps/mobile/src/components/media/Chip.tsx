import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  plain: { background: "bg-tint", tone: "ink" },
  strong: { background: "bg-ink", tone: "card" },
  accent: { background: "bg-accent", tone: "card" },
} as const;

type ChipProps = {
  text: string;
  icon?: IconName | null;
  variant?: keyof typeof VARIANTS;
  className?: string;
};

export function Chip({
  text,
  icon,
  variant = "plain",
  className = "",
}: ChipProps): ReactNode {
  const { background, tone } = VARIANTS[variant];
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1 rounded-xl px-2 py-px ${background} ${className}`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="note" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

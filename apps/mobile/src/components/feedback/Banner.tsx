import type { ReactNode } from "react";
import { View } from "react-native";
import { Flanked } from "../layout";
import { Icon, Text, type IconName } from "../media";

type BannerProps = {
  icon: IconName;
  title: string;
  body?: string;
  /** Ink on snow. Warm colours are kept for danger and steepness. */
  isUrgent?: boolean;
};

export function Banner({
  icon,
  title,
  body,
  isUrgent = false,
}: BannerProps): ReactNode {
  const tone = isUrgent ? "card" : "ink";
  return (
    <View
      accessible
      role={isUrgent ? "alert" : "status"}
      aria-live="polite"
      className={`rounded-2xl px-3.5 py-3 ${isUrgent ? "bg-ink" : "bg-tint"}`}
    >
      <Flanked
        leading={
          <Icon
            name={icon}
            size={isUrgent ? 28 : 22}
            tone={isUrgent ? "card" : "accent"}
          />
        }
      >
        <Text variant={isUrgent ? "heading" : "strong"} tone={tone}>
          {title}
        </Text>
        {body ? <Text tone={tone}>{body}</Text> : null}
      </Flanked>
    </View>
  );
}

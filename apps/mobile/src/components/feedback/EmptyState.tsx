import type { ReactNode } from "react";
import { View } from "react-native";
import { Illustration, Text, type IconName } from "../media";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  body: string;
  /** The next action. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  body,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow justify-center gap-2 px-3 py-6">
      <Illustration icon={icon} />
      <Text role="heading" variant="title" className="pt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {body}
      </Text>
      {children && <View className="gap-2 pt-3">{children}</View>}
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../media";

type SectionProps = { title: string; children?: ReactNode };

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-2">
      <Text role="heading" variant="heading" className="px-0.5">
        {title}
      </Text>
      {children}
    </View>
  );
}

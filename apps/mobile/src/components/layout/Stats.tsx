import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../media";
import { Card } from "./Card";

type StatsProps = { items: { label: string; value: string }[] };

/** A card of key figures side by side. They wrap when the text is large. */
export function Stats({ items }: StatsProps): ReactNode {
  return (
    <Card className="py-3">
      {/* The card clips the divider of whichever figure starts a line. */}
      <View className="-ml-px flex-row flex-wrap gap-y-3">
        {items.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            className="max-w-full grow items-center border-l border-line px-1.5"
          >
            <Text variant="title">{value}</Text>
            <Text variant="caption" tone="muted" className="text-center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Text } from "../../components";
import { useLocale } from "../../providers";
import { USAGE_KINDS, type Usage } from "./usage";

type UsageCardProps = { usage: Usage };

export function UsageCard({ usage }: UsageCardProps): ReactNode {
  const { t, format } = useLocale();
  const totalBytes = USAGE_KINDS.reduce((sum, kind) => sum + usage[kind], 0);
  return (
    <Card className="gap-4 p-4">
      <View accessible>
        <Text variant="display">{format.bytes(totalBytes)}</Text>
        <Text tone="muted">{t("more.storage.total")}</Text>
      </View>
      {USAGE_KINDS.map((kind) => {
        const name = t(`more.storage.kind.${kind}`);
        const size = format.bytes(usage[kind]);
        return (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={`${name}: ${size}`}
            className="gap-1.5"
          >
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="strong" className="shrink">
                {name}
              </Text>
              <Text tone="muted">{size}</Text>
            </View>
            <View className="h-[6px] rounded-full bg-line">
              {usage[kind] > 0 && (
                <View
                  className="h-full min-w-[6px] rounded-full bg-accent"
                  style={{ width: `${(100 * usage[kind]) / totalBytes}%` }}
                />
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

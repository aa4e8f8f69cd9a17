import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner, Icon, RowGroup, Text } from "../../components";
import { useLocale } from "../../providers";

const LIMITS = [
  ["bulletin", "warning-outline"],
  ["age", "time-outline"],
  ["weather", "partly-sunny-outline"],
  ["slope", "triangle-outline"],
  ["routes", "trail-sign-outline"],
  ["knowledge", "book-outline"],
  ["phone", "battery-dead-outline"],
] as const;

export function Disclaimer(): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Banner
        icon="information-circle"
        title={t("more.disclaimer.lead.title")}
        body={t("more.disclaimer.lead.body")}
      />
      <RowGroup>
        {LIMITS.map(([name, icon]) => (
          <View key={name} className="gap-1 p-4">
            <View className="flex-row items-center gap-2.5">
              <Icon name={icon} tone="accent" />
              <Text role="heading" variant="label" className="flex-1">
                {t(`more.disclaimer.${name}.title`)}
              </Text>
            </View>
            <Text>{t(`more.disclaimer.${name}.body`)}</Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

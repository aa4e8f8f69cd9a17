import type { ReactNode } from "react";
import {
  Deferred,
  ListRow,
  RowGroup,
  ScreenBody,
  Section,
  TabScreen,
} from "../components";
import type { TabProps } from "../navigation/routes";
import { FailedDownloads, useOfflineUsage } from "../offline";
import { useLocale } from "../providers";
import { Preferences } from "../settings";
import { useBalance } from "../shop";

type OfflineSectionProps = Pick<TabProps<"More">, "navigation">;

function OfflineSection({ navigation }: OfflineSectionProps): ReactNode {
  const { t, format } = useLocale();
  const { areaCount, bytes } = useOfflineUsage();
  const balance = useBalance();
  return (
    <Section title={t("more.group.offline")}>
      <RowGroup>
        <ListRow
          icon="download-outline"
          title={t("more.areas.title")}
          subtitle={
            areaCount === 0
              ? t("more.areas.none")
              : t("more.areas.count", {
                  count: areaCount,
                  size: format.bytes(bytes),
                })
          }
          onPress={() => navigation.navigate("OfflineAreas")}
        />
        <ListRow
          icon="bag-handle-outline"
          title={t("more.shop.title")}
          subtitle={t("more.shop.balance", {
            count: balance,
            tiles: format.number(balance),
          })}
          onPress={() => navigation.navigate("Shop")}
        />
        <ListRow
          icon="pie-chart-outline"
          title={t("more.storage.title")}
          subtitle={t("more.storage.hint")}
          onPress={() => navigation.navigate("Storage")}
        />
      </RowGroup>
    </Section>
  );
}

export function MoreScreen({ navigation }: TabProps<"More">): ReactNode {
  const { t } = useLocale();
  return (
    <TabScreen title={t("common.tabs.more")}>
      <ScreenBody>
        <RowGroup>
          <ListRow
            icon="call-outline"
            title={t("emergency.title")}
            subtitle={t("emergency.hint")}
            onPress={() => navigation.navigate("Emergency")}
          />
        </RowGroup>
        <FailedDownloads
          onOpenAreas={() => navigation.navigate("OfflineAreas")}
          onShortfall={(shortfall) => navigation.navigate("Shop", shortfall)}
        />
        <Section title={t("more.group.settings")}>
          <Preferences />
        </Section>
        <Deferred>
          <OfflineSection navigation={navigation} />
          <Section title={t("more.group.information")}>
            <RowGroup>
              <ListRow
                icon="alert-circle-outline"
                title={t("more.disclaimer.title")}
                subtitle={t("more.disclaimer.hint")}
                onPress={() => navigation.navigate("Disclaimer")}
              />
              <ListRow
                icon="information-circle-outline"
                title={t("more.about.title")}
                subtitle={t("more.about.hint")}
                onPress={() => navigation.navigate("About")}
              />
            </RowGroup>
          </Section>
        </Deferred>
      </ScreenBody>
    </TabScreen>
  );
}

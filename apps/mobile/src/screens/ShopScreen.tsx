import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, DetailScreen, ScreenBody, Text } from "../components";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";
import {
  BalanceCard,
  History,
  Packs,
  RestorePurchases,
  useBalance,
  WaitingPurchases,
} from "../shop";

export function ShopScreen({
  route,
  navigation,
}: StackProps<"Shop">): ReactNode {
  const { t } = useLocale();
  const shortfall = route.params;
  const balance = useBalance();
  return (
    <DetailScreen title={t("shop.title")}>
      <ScreenBody>
        <BalanceCard shortfall={shortfall} />
        <WaitingPurchases />
        <Packs neededTiles={shortfall?.neededTiles} />
        <RestorePurchases />
        <Text variant="caption" tone="muted" className="px-2 text-center">
          {t("shop.whatIsATile")}
        </Text>
        <History />
      </ScreenBody>
      {shortfall && balance >= shortfall.neededTiles && (
        <View className="border-t border-line px-4 py-3">
          <Button
            icon="download-outline"
            label={t("shop.backToDownload")}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
    </DetailScreen>
  );
}

import type { ReactNode } from "react";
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
        {shortfall && balance >= shortfall.neededTiles && (
          <Button
            icon="download-outline"
            label={t("shop.backToDownload")}
            onPress={() => navigation.goBack()}
          />
        )}
        <WaitingPurchases />
        <Packs neededTiles={shortfall?.neededTiles} />
        <RestorePurchases />
        <Text variant="caption" tone="muted" className="px-2 text-center">
          {t("shop.whatIsATile")}
        </Text>
        <History />
      </ScreenBody>
    </DetailScreen>
  );
}

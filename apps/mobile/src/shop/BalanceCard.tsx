import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../components";
import { useLocale } from "../providers";
import { ContourBackdrop } from "./pictures";
import { useBalance } from "./store";
import { tilesText } from "./wording";

/** A download that is waiting for tiles. `neededTiles` is its whole price. */
export type Shortfall = { neededTiles: number; forName: string };

type BalanceCardProps = { shortfall?: Shortfall };

export function BalanceCard({ shortfall }: BalanceCardProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const balance = useBalance();

  function note(): string {
    if (!shortfall) return t("shop.purpose");
    const missing = shortfall.neededTiles - balance;
    return missing > 0
      ? t("shop.needsMore", {
          name: shortfall.forName,
          number: format.number(missing),
        })
      : t("shop.enough", { name: shortfall.forName });
  }

  return (
    <View
      accessible
      aria-live="polite"
      className="overflow-hidden rounded-2xl border border-line"
    >
      <ContourBackdrop />
      <View className="px-5 py-4">
        <Text tone="white">{t("shop.balance")}</Text>
        <Text
          variant="display"
          tone="white"
          style={{ fontSize: 44, lineHeight: 54 }}
        >
          {tilesText(balance, locale)}
        </Text>
        <Text tone="white">{note()}</Text>
      </View>
    </View>
  );
}

import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Banner, Button } from "../components";
import { useLocale } from "../providers";
import type { RestoreResult } from "./checkout";
import { useShopStore, useWallet } from "./store";
import { tilesText } from "./wording";

export function RestorePurchases(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const shop = useShopStore();
  const [result, setResult] = useState<RestoreResult | "asking" | null>(null);
  const hasUnrecorded = useStore(shop.unrecorded, ({ length }) => length > 0);
  const hasUnverified = useWallet(({ purchases }) =>
    purchases.some(({ verified }) => !verified),
  );
  const isWaitingResult = result !== "asking" && result?.found === "waiting";
  if (isWaitingResult && !hasUnrecorded && !hasUnverified) setResult(null);

  async function restore(): Promise<void> {
    setResult("asking");
    setResult(await shop.restore());
  }

  return (
    <>
      <Button
        variant="plain"
        label={t("shop.restore")}
        isBusy={result === "asking"}
        onPress={() => void restore()}
      />
      {result && result !== "asking" && (
        <Banner
          icon={
            result.found === "credited"
              ? "checkmark-circle-outline"
              : "information-circle-outline"
          }
          title={t(`shop.restored.${result.found}.title`)}
          body={t(`shop.restored.${result.found}.body`, {
            tiles: tilesText(
              result.found === "credited" ? result.tiles : 0,
              locale,
            ),
          })}
        />
      )}
    </>
  );
}

import { EARLIER_ENTRIES, type LedgerEntry } from "@lavina/domain";
import { useState, type ReactNode } from "react";
import {
  Button,
  ListRow,
  RowGroup,
  Section,
  Text,
  type IconName,
} from "../components";
import { useNow } from "../hooks";
import { useLocale } from "../providers";
import { useWallet } from "./store";

const ENTRIES_PER_PAGE = 20;

const ICONS: Record<LedgerEntry["reason"], IconName> = {
  purchase: "bag-check-outline",
  download: "download-outline",
  refundCancel: "arrow-undo-outline",
};

export function History(): ReactNode {
  const { t, format } = useLocale();
  const nowMs = useNow();
  const ledger = useWallet((wallet) => wallet.ledger);
  const [shownCount, setShownCount] = useState(ENTRIES_PER_PAGE);
  if (ledger.length === 0) return null;

  return (
    <Section title={t("shop.history.title")}>
      <RowGroup>
        {ledger
          .slice(-shownCount)
          .reverse()
          .map(({ id, reason, refId, name = "", delta, at }) => (
            <ListRow
              key={id}
              icon={ICONS[reason]}
              title={
                refId === EARLIER_ENTRIES
                  ? t(`shop.history.earlier.${reason}`)
                  : t(`shop.history.${reason}`, { name })
              }
              subtitle={format.zoned(format.dateTime(at, nowMs), nowMs)}
              trailing={
                <Text variant="heading" tone={delta > 0 ? "accent" : "ink"}>
                  {(delta > 0 ? "+" : "") + format.number(delta)}
                </Text>
              }
            />
          ))}
      </RowGroup>
      {ledger.length > shownCount && (
        <Button
          variant="plain"
          label={t("shop.history.more")}
          onPress={() => setShownCount(shownCount + ENTRIES_PER_PAGE)}
        />
      )}
    </Section>
  );
}

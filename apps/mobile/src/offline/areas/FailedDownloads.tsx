import { needsAttention } from "@lavina/domain";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { Card } from "../../components";
import { useLocale } from "../../providers";
import { useWallet } from "../../shop";
import { UnfinishedRow, type AreaLinks } from "./UnfinishedRow";
import { formatNameAndCount } from "./wording";

/** The latest download that failed or lost its files, until it is resumed, cancelled or deleted. */
export function FailedDownloads(links: AreaLinks): ReactNode {
  const locale = useLocale();
  const areas = useWallet(
    useShallow((wallet) =>
      wallet.areas.filter((area) => needsAttention(wallet, area)),
    ),
  );
  const latest = areas.at(-1);
  return (
    latest && (
      <Card>
        <UnfinishedRow
          key={latest.id}
          area={latest}
          title={locale.t("shop.history.download", {
            name: formatNameAndCount(latest.name, areas.length, locale),
          })}
          {...links}
        />
      </Card>
    )
  );
}

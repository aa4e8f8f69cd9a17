import type { ReactNode } from "react";
import { useOpenLink } from "../../hooks";
import { useLocale } from "../../providers";
import { IconTile, Text } from "../media";
import { ListRow } from "./ListRow";

type CallRowProps = { number: string; title: string; subtitle?: string };

export function CallRow({ number, title, subtitle }: CallRowProps): ReactNode {
  const { t } = useLocale();
  const openLink = useOpenLink();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={[t("common.call", { number }), title, subtitle]
        .filter(Boolean)
        .join(", ")}
      leading={
        <Text variant="title" tone="accent" className="min-w-[48px]">
          {number}
        </Text>
      }
      trailing={<IconTile name="call" />}
      onPress={() => openLink(`tel:${number.replace(/[^+\d]/g, "")}`)}
    />
  );
}

import { isUnderWay, type Area } from "@lavina/domain";
import { useMemo, useState, type ReactNode } from "react";
import { FlatList } from "react-native";
import {
  Button,
  ConfirmSheet,
  EmptyState,
  RenameSheet,
  ScreenBody,
  Stats,
} from "../../components";
import { useLocale } from "../../providers";
import { useBalance, useWallet, type Shortfall } from "../../shop";
import { useOfflineStore } from "../store";
import { AreaCard } from "./AreaCard";
import { useOfflineUsage } from "./hooks";

function Totals(): ReactNode {
  const { t, format } = useLocale();
  const { areaCount, bytes } = useOfflineUsage();
  return (
    <Stats
      items={[
        {
          label: t("offline.areas.count", { count: areaCount }),
          value: format.number(areaCount),
        },
        { label: t("offline.quote.storage"), value: format.bytes(bytes) },
        {
          label: t("offline.quote.balance"),
          value: format.number(useBalance()),
        },
      ]}
    />
  );
}

type AreaListProps = {
  onAdd: () => void;
  onShowOnMap: (areaId: string) => void;
  onShortfall: (shortfall: Shortfall) => void;
};

export function AreaList({
  onAdd,
  onShowOnMap,
  onShortfall,
}: AreaListProps): ReactNode {
  const { t } = useLocale();
  const store = useOfflineStore();
  const areas = useWallet((wallet) => wallet.areas);
  const newestFirst = useMemo(
    () => [...areas].sort((a, b) => Number(b.id) - Number(a.id)),
    [areas],
  );
  const [renaming, setRenaming] = useState<Area | null>(null);
  const [deleting, setDeleting] = useState<Area | null>(null);

  if (areas.length === 0)
    return (
      <ScreenBody>
        <EmptyState
          icon="download-outline"
          title={t("offline.areas.empty.title")}
          body={t("offline.areas.empty.body")}
        >
          <Button
            icon="crop-outline"
            label={t("offline.picker.title")}
            onPress={onAdd}
          />
        </EmptyState>
      </ScreenBody>
    );

  return (
    <>
      <FlatList
        data={newestFirst}
        initialNumToRender={4}
        windowSize={5}
        contentContainerClassName="gap-3 px-4 pb-6 pt-1"
        ListHeaderComponent={Totals}
        renderItem={({ item: area }) => (
          <AreaCard
            area={area}
            onShowOnMap={onShowOnMap}
            onRename={setRenaming}
            onDelete={setDeleting}
            onShortfall={onShortfall}
          />
        )}
      />
      {renaming && (
        <RenameSheet
          title={t("offline.areas.rename")}
          name={renaming.name}
          onSave={(name) => store.rename(renaming.id, name)}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && (
        <ConfirmSheet
          title={t("offline.areas.delete.title", { name: deleting.name })}
          body={t(
            isUnderWay(deleting)
              ? "offline.areas.delete.underWay"
              : "offline.areas.delete.body",
          )}
          confirmLabel={t("common.delete")}
          onConfirm={() => void store.remove(deleting.id)}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}

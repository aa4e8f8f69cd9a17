import { useCallback, useEffect, useState, type ReactNode } from "react";
import { Button, ConfirmSheet, EmptyState, Skeleton } from "../../components";
import { useNotices } from "../../lib";
import { useLocale } from "../../providers";
import { useSettingsStore } from "../store";
import type { Usage } from "./usage";
import { UsageCard } from "./UsageCard";

type StorageReportProps = {
  tileFileBytes: number;
  tourGrids: { measureGridBytes(): Promise<number> };
  /** The stores whose data the institute can send again. */
  clearable: { clear(): Promise<void> }[];
  onOpenAreas: () => void;
};

export function StorageReport({
  tileFileBytes,
  tourGrids,
  clearable,
  onOpenAreas,
}: StorageReportProps): ReactNode {
  const { t, format } = useLocale();
  const settings = useSettingsStore();
  const notices = useNotices();
  const [usage, setUsage] = useState<Usage | "unreadable" | null>(null);
  const [isConfirming, setConfirming] = useState(false);

  const measure = useCallback(
    () =>
      Promise.all([settings.measureUsage(), tourGrids.measureGridBytes()]).then(
        ([rowUsage, gridBytes]) =>
          setUsage({ ...rowUsage, tours: rowUsage.tours + gridBytes }),
        () => setUsage("unreadable"),
      ),
    [settings, tourGrids],
  );
  useEffect(() => void measure(), [measure]);
  // Cleared articles and weather come back by themselves.
  useEffect(
    () => settings.onClearableDataChange(() => void measure()),
    [settings, measure],
  );

  async function clearStores(clearedBytes: number): Promise<void> {
    const outcomes = await Promise.allSettled(
      clearable.map((store) => store.clear()),
    );
    await measure();
    // Storage has told the user of any that failed.
    if (outcomes.every(({ status }) => status === "fulfilled"))
      notices.show("more.storage.cleared", {
        size: format.bytes(clearedBytes),
      });
  }

  if (!usage) return <Skeleton heights={[400, 50]} />;
  if (usage === "unreadable")
    return (
      <EmptyState
        icon="pie-chart-outline"
        title={t("more.storage.failed")}
        body={t("common.failure.unreadable")}
      >
        <Button
          icon="refresh"
          label={t("common.retry")}
          onPress={() => void measure()}
        />
      </EmptyState>
    );

  const clearableBytes = usage.weather + usage.articles;
  return (
    <>
      <UsageCard usage={{ ...usage, maps: usage.maps + tileFileBytes }} />
      <Button
        variant="secondary"
        icon="map-outline"
        label={t("more.storage.manageAreas")}
        onPress={onOpenAreas}
      />
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t("more.storage.clear")}
        isDisabled={clearableBytes === 0}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("more.storage.confirm.title")}
          body={t("more.storage.confirm.body")}
          confirmLabel={t("more.storage.confirm.action")}
          onConfirm={() => void clearStores(clearableBytes)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

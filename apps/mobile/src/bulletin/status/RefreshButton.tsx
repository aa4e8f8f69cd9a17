import type { ReactNode } from "react";
import { useStore } from "zustand";
import { IconButton } from "../../components";
import { useLocale } from "../../providers";
import { useBulletinStore } from "../BulletinProvider";

export function RefreshButton(): ReactNode {
  const { t } = useLocale();
  const store = useBulletinStore();
  const isRefreshing = useStore(store.issue, (state) => state.isRefreshing);
  return (
    <IconButton
      variant="card"
      icon="refresh"
      label={t("bulletin.refresh")}
      isBusy={isRefreshing}
      onPress={() => void store.refresh()}
    />
  );
}

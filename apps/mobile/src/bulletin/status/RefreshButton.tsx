import type { ReactNode } from "react";
import { useStore } from "zustand";
import { IconButton } from "../../components";
import { useLocale } from "../../providers";
import { useBulletinStore } from "../BulletinProvider";

export function RefreshButton(): ReactNode {
  const { t } = useLocale();
  const store = useBulletinStore();
  const isBusy = useStore(store.issue, (state) => state.isBusy);
  return (
    <IconButton
      variant="card"
      icon="refresh"
      label={t("status.refresh")}
      isBusy={isBusy}
      onPress={() => void store.retry()}
    />
  );
}

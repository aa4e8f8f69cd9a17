import type { ReactNode } from "react";
import { Banner } from "../components";
import { useLocale } from "../providers";

export function LostTrack(): ReactNode {
  const { t } = useLocale();
  return (
    <Banner
      isUrgent
      icon="alert-circle"
      title={t("tours.lost.title")}
      body={t("tours.lost.body")}
    />
  );
}

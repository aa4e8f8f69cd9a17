import type { ReactNode } from "react";
import { DetailScreen, ScreenBody } from "../components";
import { useLocale } from "../providers";
import { Disclaimer } from "../settings";

export function DisclaimerScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <DetailScreen title={t("more.disclaimer.title")}>
      <ScreenBody>
        <Disclaimer />
      </ScreenBody>
    </DetailScreen>
  );
}

import type { ReactNode } from "react";
import { SLF } from "../bulletin";
import { DetailScreen, ScreenBody } from "../components";
import { useLocale } from "../providers";
import { AppIdentity, Credits, Licences, ShareDiagnostics } from "../settings";

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <DetailScreen title={t("more.about.title")}>
      <ScreenBody>
        <AppIdentity />
        <Credits bulletinSource={{ ...SLF, name: t("more.about.slf") }} />
        <ShareDiagnostics />
        <Licences />
      </ScreenBody>
    </DetailScreen>
  );
}

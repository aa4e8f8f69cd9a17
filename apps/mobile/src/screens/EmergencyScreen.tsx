import type { ReactNode } from "react";
import { Banner, DetailScreen, ScreenBody, Section } from "../components";
import { EmergencyNumbers, PositionCard, ReportChecklist } from "../emergency";
import { useLocale } from "../providers";

export function EmergencyScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <DetailScreen title={t("emergency.title")}>
      <ScreenBody>
        <Banner
          isUrgent
          icon="people"
          title={t("emergency.rescueFirst.title")}
          body={t("emergency.rescueFirst.body")}
        />
        {/* Above the position, so that an arriving fix moves no number under the finger. */}
        <EmergencyNumbers />
        <Section title={t("emergency.position.title")}>
          <PositionCard />
        </Section>
        <Section title={t("emergency.report.title")}>
          <ReportChecklist />
        </Section>
      </ScreenBody>
    </DetailScreen>
  );
}

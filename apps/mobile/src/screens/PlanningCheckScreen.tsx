import type { ReactNode } from "react";
import { DetailScreen } from "../components";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";
import { PlanningCheck, useTour } from "../tours";
import { tourLinks } from "./TourDetailScreen";

export function PlanningCheckScreen(
  props: StackProps<"PlanningCheck">,
): ReactNode {
  const { navigation, route } = props;
  const { t } = useLocale();
  const tour = useTour(route.params.tourId);
  return (
    <DetailScreen title={t("tours.check.title")}>
      {tour && (
        <PlanningCheck
          tour={tour}
          links={tourLinks(props)}
          onOpenWeather={(point) => navigation.navigate("Weather", point)}
          onFinish={() => navigation.goBack()}
        />
      )}
    </DetailScreen>
  );
}

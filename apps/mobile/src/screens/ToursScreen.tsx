import { useCallback, type ReactNode } from "react";
import { TabScreen } from "../components";
import type { TabProps } from "../navigation/routes";
import { useLocale } from "../providers";
import { TourList } from "../tours";

export function ToursScreen({ navigation }: TabProps<"Tours">): ReactNode {
  const { t } = useLocale();
  const openTour = useCallback(
    (tourId: string) => navigation.navigate("TourDetail", { tourId }),
    [navigation],
  );
  return (
    <TabScreen title={t("common.tabs.tours")}>
      <TourList onOpen={openTour} />
    </TabScreen>
  );
}

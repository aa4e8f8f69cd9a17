import type { ReactNode } from "react";
import { RegionSearch } from "../bulletin";
import { DetailScreen } from "../components";
import type { StackProps } from "../navigation/routes";
import { useLocale } from "../providers";

export function RegionSearchScreen({
  navigation,
}: StackProps<"RegionSearch">): ReactNode {
  const { t } = useLocale();
  return (
    <DetailScreen title={t("bulletin.search.title")}>
      <RegionSearch
        onOpenRegion={(regionId) =>
          navigation.navigate("RegionDetail", { regionId })
        }
        onOpenMap={() => navigation.popTo("Tabs", { screen: "Map" })}
      />
    </DetailScreen>
  );
}

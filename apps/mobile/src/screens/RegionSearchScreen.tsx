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
          navigation.replace("RegionDetail", { regionId })
        }
      />
    </DetailScreen>
  );
}

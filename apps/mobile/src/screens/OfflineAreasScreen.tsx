import type { ReactNode } from "react";
import { DetailScreen, IconButton } from "../components";
import type { StackProps } from "../navigation/routes";
import { AreaList } from "../offline";
import { useLocale } from "../providers";

export function OfflineAreasScreen({
  navigation,
}: StackProps<"OfflineAreas">): ReactNode {
  const { t } = useLocale();
  const add = (): void => navigation.navigate("Download");
  return (
    <DetailScreen
      title={t("offline.areas.title")}
      actions={
        <IconButton icon="add" label={t("offline.areas.add")} onPress={add} />
      }
    >
      <AreaList
        onAdd={add}
        onShowOnMap={(areaId) =>
          navigation.popTo("Tabs", { screen: "Map", params: { areaId } })
        }
        onShortfall={(shortfall) => navigation.navigate("Shop", shortfall)}
      />
    </DetailScreen>
  );
}

import { isUnderWay, type Area } from "@lavina/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "../../components";
import type { Shortfall } from "../../shop";
import { AreaAction } from "./AreaAction";
import { useOfflineArea, useStatusText } from "./hooks";

export type AreaLinks = {
  onOpenAreas: () => void;
  onShortfall: (shortfall: Shortfall) => void;
};

type UnfinishedRowProps = AreaLinks & { area: Area; title: string };

/** A download that is running, or has stopped and offers to go on. */
export function UnfinishedRow({
  area: stored,
  title,
  onOpenAreas,
  onShortfall,
}: UnfinishedRowProps): ReactNode {
  const area = useOfflineArea(stored);
  return (
    <View>
      <ListRow
        icon={isUnderWay(area) ? "download-outline" : "alert-circle"}
        title={title}
        subtitle={useStatusText(area)}
        onPress={onOpenAreas}
      />
      {!isUnderWay(area) && (
        <View className="gap-2.5 px-3.5 pb-3.5">
          <AreaAction area={area} onShortfall={onShortfall} />
        </View>
      )}
    </View>
  );
}

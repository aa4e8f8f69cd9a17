import type { Tour } from "@lavina/domain";
import { useMemo, type ReactNode } from "react";
import { Card, Touchable } from "../../components";
import { TerrainMap } from "../../map";
import { useLocale } from "../../providers";
import { useShowOnMap } from "../activeTour";
import type { RatedGround } from "../hooks";
import { trackOverlay } from "../trackOverlay";

type TourMapProps = { tour: Tour; ground: RatedGround; onOpenMap: () => void };

export function TourMap({ tour, ground, onOpenMap }: TourMapProps): ReactNode {
  const { t } = useLocale();
  const showOnMap = useShowOnMap(tour, onOpenMap);
  const { lines, markers, bbox } = useMemo(
    () => trackOverlay(ground, ground.segments),
    [ground],
  );
  return (
    <Card className="h-[256px]">
      <TerrainMap
        isPlain
        isInteractive={false}
        frame={bbox}
        lines={lines}
        markers={markers}
      />
      <Touchable
        aria-label={t("tours.map")}
        onPress={showOnMap}
        className="absolute inset-0 active:bg-black/10"
      />
    </Card>
  );
}

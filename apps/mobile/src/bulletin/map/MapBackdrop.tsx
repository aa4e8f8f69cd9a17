import { memo, type ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";
import type { Size } from "../../hooks";
import { useTheme } from "../../providers";
import { useBulletin } from "../BulletinProvider";
import type { Camera } from "./camera";
import type { MapLayer } from "./layers";
import { formatTransform, getMergedPath, getSvgFrame } from "./projection";
import { useIsBulletinOutdated } from "../useForecastFormat";

type MapBackdropProps = { layer: MapLayer; camera: Camera; view: Size };

/**
 * The whole country at low resolution, which fills what a drag uncovers until the map is redrawn.
 * Hatching would not survive the enlargement, so an outdated bulletin gives it no colours.
 */
export const MapBackdrop = memo(function MapBackdrop({
  layer,
  camera,
  view,
}: MapBackdropProps): ReactNode {
  const { colors } = useTheme();
  const { regions } = useBulletin();
  const pathByFill = new Map([[colors.unrated, getMergedPath(regions)]]);
  for (const area of useIsBulletinOutdated() ? [] : layer.areas) {
    if (!area.fill) continue;
    const path = getMergedPath(area.regions);
    pathByFill.set(area.fill, (pathByFill.get(area.fill) ?? "") + path);
  }
  return (
    <Svg aria-hidden {...getSvgFrame(view)}>
      <G transform={formatTransform(camera)} fillRule="evenodd">
        {[...pathByFill].map(([fill, path]) => (
          <Path key={fill} d={path} fill={fill} />
        ))}
      </G>
    </Svg>
  );
});

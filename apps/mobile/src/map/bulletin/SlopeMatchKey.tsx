import {
  bboxContains,
  bboxInView,
  listNoZoneMatches,
  overlapsBBox,
  shapeContains,
  type BBox,
  type MultiPolygon,
  type ProblemType,
} from "@lavina/domain";
import type { ReactNode } from "react";
import { useBulletin } from "../../bulletin";
import { SlopeMatchColors } from "../../constants";
import { useLocale } from "../../providers";
import { MapColors } from "../colors";
import { toRing } from "../plan/rectangles";
import type { Viewport } from "../plan/viewport";
import { LegendKey } from "../surface/LegendKey";
import { getShapeBBox } from "./classifyGrid";

function isShapeInView(shape: MultiPolygon, viewBBox: BBox): boolean {
  if (!overlapsBBox(getShapeBBox(shape), viewBBox)) return false;
  return (
    toRing(viewBBox).some(([lon, lat]) => shapeContains(shape, { lat, lon })) ||
    shape.coordinates
      .flat(2)
      .some(([lon, lat]) => bboxContains(viewBBox, { lat, lon }))
  );
}

type SlopeMatchKeyProps = { viewport: Viewport; problemType?: ProblemType };

/** Lists only the violets that the forecasts in view can produce. */
export function SlopeMatchKey({
  viewport,
  problemType,
}: SlopeMatchKeyProps): ReactNode {
  const { t } = useLocale();
  const viewBBox = bboxInView(viewport.camera, viewport.size);
  const kindsInView = useBulletin().regions.flatMap(({ polygon, forecast }) => {
    if (!polygon || !forecast || !isShapeInView(polygon, viewBBox)) return [];
    // A problem without a zone covers the ground that would otherwise be borderline.
    const hasNoZone = listNoZoneMatches(forecast).some(
      ({ problem, isSecondary }) =>
        problemType ? problem?.type === problemType : !isSecondary,
    );
    return hasNoZone ? "noZone" : "borderline";
  });
  const kinds = (["named", "noZone", "borderline"] as const).filter(
    (kind) => kind === "named" || kindsInView.includes(kind),
  );
  const violets = kinds.map((kind) => ({
    color: SlopeMatchColors[kind],
    text: t(`map.match.${kind}`),
  }));
  const unknown = { color: MapColors.unknown, text: t("map.unknown") };
  return (
    <LegendKey label={t("map.layers.bulletin")} items={[...violets, unknown]} />
  );
}

import { useMemo, type ReactNode } from "react";
import { Circle } from "react-native-svg";
import { Palettes, TestIds } from "../../constants";
import { useRecentFix } from "../myRegions";
import { toView, type Camera } from "./camera";
import { project, type Box } from "./projection";

const DIAMETER = 11;

/** In whole points of the view, so that most new fixes give the same box. Null without a fix. */
export function usePositionBox(camera: Camera): Box | null {
  const fix = useRecentFix();
  const point = fix && toView(project(fix), camera);
  const x = point ? Math.round(point.x) : null;
  const y = point ? Math.round(point.y) : null;
  return useMemo(
    () =>
      x === null || y === null
        ? null
        : { x, y, width: DIAMETER, height: DIAMETER },
    [x, y],
  );
}

type PositionDotProps = { camera: Camera };

export function PositionDot({ camera }: PositionDotProps): ReactNode {
  const box = usePositionBox(camera);
  if (!box) return null;
  return (
    <Circle
      testID={TestIds.positionDot}
      cx={box.x}
      cy={box.y}
      r={DIAMETER / 2}
      fill={Palettes.light.accent}
      stroke="white"
      strokeWidth={2.5}
    />
  );
}

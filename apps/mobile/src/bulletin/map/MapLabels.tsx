import type { ReactNode } from "react";
import { Circle, G, Text } from "react-native-svg";
import { Fonts, Palettes, TestIds } from "../../constants";
import type { Size } from "../../hooks";
import { useTheme } from "../../providers";
import { useRecentFix } from "../myRegions";
import { toView, type Camera } from "./camera";
import type { FittedMap } from "./fittedMap";
import {
  DIGIT_RADIUS,
  NAME_FONT_SIZE,
  placeLabels,
  type Label,
  type ShadedRegion,
} from "./placeLabels";

/** Alpine towns wait for the zoom, so that they hide no region of the overview. */
const TOWNS = [
  { name: "Zürich", lat: 47.38, lon: 8.54, fromZoom: 1 },
  { name: "Bern", lat: 46.95, lon: 7.45, fromZoom: 1 },
  { name: "Basel", lat: 47.56, lon: 7.59, fromZoom: 1 },
  { name: "Genève", lat: 46.2, lon: 6.15, fromZoom: 1 },
  { name: "Lausanne", lat: 46.52, lon: 6.63, fromZoom: 2 },
  { name: "Luzern", lat: 47.05, lon: 8.31, fromZoom: 2 },
  { name: "Chur", lat: 46.85, lon: 9.53, fromZoom: 2 },
  { name: "Sion", lat: 46.23, lon: 7.36, fromZoom: 2 },
  { name: "Lugano", lat: 46.0, lon: 8.95, fromZoom: 2 },
];

function MapLabel({ x, y, level, name }: Label): ReactNode {
  const { colors } = useTheme();
  const { ink, card } = level ? Palettes.light : colors;
  const nameProps = {
    x,
    y: y + NAME_FONT_SIZE + (level ? DIGIT_RADIUS : 2),
    fontSize: NAME_FONT_SIZE,
    fontFamily: Fonts.medium,
    textAnchor: "middle",
  } as const;
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={level ? DIGIT_RADIUS : 2.5}
        fill={level ? card : ink}
        stroke={level ? ink : card}
      />
      {level && (
        <Text
          x={x}
          y={y + 5}
          fontSize={14}
          fontFamily={Fonts.display}
          fill="black"
          textAnchor="middle"
        >
          {level}
        </Text>
      )}
      {name !== "" && (
        <>
          <Text
            {...nameProps}
            fill={card}
            stroke={card}
            strokeWidth={2.5}
            strokeLinejoin="round"
            opacity={0.85}
          >
            {name}
          </Text>
          <Text {...nameProps} fill={ink}>
            {name}
          </Text>
        </>
      )}
    </G>
  );
}

type PositionDotProps = { map: FittedMap; camera: Camera };

function PositionDot({ map, camera }: PositionDotProps): ReactNode {
  const fix = useRecentFix();
  if (!fix) return null;
  const { x, y } = toView(map.project(fix), camera);
  return (
    <Circle
      testID={TestIds.positionDot}
      cx={x}
      cy={y}
      r={6}
      fill={Palettes.light.accent}
      stroke="white"
      strokeWidth={2.5}
    />
  );
}

type MapLabelsProps = PositionDotProps & {
  regions: ShadedRegion[];
  view: Size;
};

/** Drawn in the view's own points, so that labels keep their size at every zoom. */
export function MapLabels({
  map,
  regions,
  camera,
  view,
}: MapLabelsProps): ReactNode {
  const towns = TOWNS.filter((town) => camera.zoom >= town.fromZoom).map(
    (town) => ({
      ...map.project(town),
      id: town.name,
      name: town.name,
      level: null,
    }),
  );
  return (
    <G pointerEvents="none">
      {placeLabels(regions, towns, camera, view).map((label) => (
        <MapLabel key={label.id} {...label} />
      ))}
      <PositionDot map={map} camera={camera} />
    </G>
  );
}

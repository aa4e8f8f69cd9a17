import { Fragment, useMemo, type ReactNode } from "react";
import { Circle, G, Rect, Text } from "react-native-svg";
import { Fonts, Palettes, type Palette } from "../../constants";
import type { Size } from "../../hooks";
import { useTheme } from "../../providers";
import type { Camera } from "./camera";
import type { MapLayer } from "./layers";
import {
  placeLabels,
  FIGURE_FONT_SIZE,
  SMALL_FONT_SIZE,
  SMALL_LINE_HEIGHT,
  FIGURE_HEIGHT,
  TOWN_NAME_OFFSET,
  type Labels,
} from "./placeLabels";
import { usePositionBox } from "./PositionDot";

/** From the centre of a line of text to its baseline. */
const BASELINE_EM = 0.36;

function FigureLabel({
  x,
  y,
  width,
  height,
  figure,
  caption,
}: Labels["figures"][number]): ReactNode {
  const top = y - height / 2;
  const baseline = top + FIGURE_HEIGHT / 2 + FIGURE_FONT_SIZE * BASELINE_EM;
  return (
    <>
      <Rect
        x={x - width / 2}
        y={top}
        width={width}
        height={height}
        rx={caption ? 6 : height / 2}
        fill="white"
        stroke={Palettes.light.ink}
      />
      <Text
        x={x}
        y={baseline}
        fontSize={FIGURE_FONT_SIZE}
        fontFamily={Fonts.display}
        fill="black"
      >
        {figure}
      </Text>
      {caption !== "" && (
        <Text x={x} y={baseline + SMALL_LINE_HEIGHT} fill={Palettes.light.ink}>
          {caption}
        </Text>
      )}
    </>
  );
}

type NameLabelProps = Labels["names"][number] & { palette: Palette };

function NameLabel({ x, y, name, palette }: NameLabelProps): ReactNode {
  const position = { x, y: y + SMALL_FONT_SIZE * BASELINE_EM };
  return (
    <>
      <Text
        {...position}
        fill={palette.card}
        stroke={palette.card}
        strokeWidth={3}
        strokeLinejoin="round"
        strokeOpacity={0.85}
      >
        {name}
      </Text>
      <Text {...position} fill={palette.ink}>
        {name}
      </Text>
    </>
  );
}

type MapLabelsProps = { layer: MapLayer; camera: Camera; view: Size };

/** Drawn in the view's own points, so that labels keep their size at every zoom. */
export function MapLabels({ layer, camera, view }: MapLabelsProps): ReactNode {
  const positionBox = usePositionBox(camera);
  const { figures, names, towns } = useMemo(
    () => placeLabels(layer.areas, camera, view, positionBox),
    [layer, camera, view, positionBox],
  );
  const { colors } = useTheme();
  return (
    <G fontSize={SMALL_FONT_SIZE} fontFamily={Fonts.medium} textAnchor="middle">
      {towns.map((town) => (
        <Fragment key={town.name}>
          <Circle
            cx={town.x}
            cy={town.y + TOWN_NAME_OFFSET}
            r={2.5}
            fill={colors.ink}
            stroke={colors.card}
          />
          <NameLabel {...town} palette={colors} />
        </Fragment>
      ))}
      {names.map((label, index) => (
        <NameLabel key={index} {...label} palette={Palettes.light} />
      ))}
      {figures.map((label, index) => (
        <FigureLabel key={index} {...label} />
      ))}
    </G>
  );
}

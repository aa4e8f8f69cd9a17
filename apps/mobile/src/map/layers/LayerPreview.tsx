import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { Palettes, SlopeColors, SlopeMatchColors } from "../../constants";
import type { LayerChoice } from "../view";

const { accent, card, ground, ink, line, muted, water } = Palettes.light;

/** As on the institute's tiles. */
const CONTOUR = "#9C8468";
const FOREST = "#D3E4CB";
const SNOWSHOE_ROUTE = "#0B7A6B";

const CONTOURS = [
  "M55 20c4-5 12-4 13 1s-5 9-10 7-5-5-3-8z",
  "M47 16c8-10 27-8 29 3s-7 18-18 17-17-12-11-20z",
  "M38 12c10-15 44-13 48 4s-11 30-28 28-29-19-20-32z",
  "M31 0c-12 16-6 30 6 40s28 16 42 7 26-25 17-47",
  "M15 0c-9 22 0 38 14 48s16 10 22 12M78 60c20-10 42-30 33-60",
  "M0 30c4 14 12 22 24 30M100 60c10-8 16-14 20-22",
].join("");
const SHADED_SLOPES =
  "M62 21l10-4 6-8 12-3 4-6h14l-6 12 5 10-9 8-3 12-12 4-7 10-6-12-7-6 2-9zM62 21l-9 2-6 7-10 2 7-7 5-6zM14 0h14l-5 9 2 9-7 5-3-11z";
const STEEP_SLOPES =
  "M64 4l11 2 5 9 8 5-3 11 5 10-9 9-8-6-7 3-3-10 5-10-3-9 2-6zM36 26l9 2 3 8 7 6-4 10-9-5-2-9-6-4z";
const VERY_STEEP_SLOPES =
  "M70 10l6 7 7 5-3 9 5 9-5 4-6-5-5 2-1-5 4-9-3-8zM41 32l5 7 5 5-2 3-4-3z";
const STREAM = "M116 0c-8 10 2 16-4 26s-6 14-4 24";
const ROAD = "M0 18c12 2 14 20 30 28s32 12 48 9 20-14 42-16";
const ROUTE = "M36 60c8-6 2-12 12-15s18-2 14-10-2-9 0-13";

const OVERLAYS: Record<LayerChoice, ReactNode> = {
  base: null,
  topo: null,
  bulletin: (
    <>
      <Path d={STEEP_SLOPES} fill={SlopeMatchColors.borderline} />
      <Path d={VERY_STEEP_SLOPES} fill={SlopeMatchColors.named} />
    </>
  ),
  slope: (
    <>
      <Path d={STEEP_SLOPES} fill={SlopeColors.from30} />
      <Path d={VERY_STEEP_SLOPES} fill={SlopeColors.from35} />
      <Path d="M73 19l6 5-2 7 3 8-6-4 1-8z" fill={SlopeColors.from40} />
    </>
  ),
  skiRoutes: <Path d={ROUTE} stroke={accent} strokeWidth={3} />,
  snowshoeRoutes: (
    <Path
      d="M28 34c10 2 10 12 24 14s22-12 40-10"
      stroke={SNOWSHOE_ROUTE}
      strokeWidth={3}
      strokeDasharray="5 6"
    />
  ),
  tour: (
    <>
      <Path d="M44 48l22-6-10-9 16-7-8-12" stroke={ink} strokeWidth={6} />
      <Path d="M44 48l22-6-10-9 16-7-8-12" stroke={accent} strokeWidth={3.5} />
      <Path d="M58 32l12-5" stroke={SlopeColors.from30} strokeWidth={3.5} />
      <Circle cx={44} cy={48} r={4} fill={card} stroke={ink} strokeWidth={2} />
    </>
  ),
};

type LayerPreviewProps = { layer: LayerChoice };

/** Drawn rather than fetched, so that it shows offline. It fills its parent, cropping its sides. */
export function LayerPreview({ layer }: LayerPreviewProps): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 120 60"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={120} height={60} fill={ground} />
      <Path d={SHADED_SLOPES} fill={line} />
      <Path d="M0 38c10-4 14 6 22 8s10 8 12 14H0z" fill={FOREST} />
      <Path d="M96 60c0-8 12-14 24-13v13z" fill={water} />
      <Path d={STREAM} fill="none" stroke={water} strokeWidth={1.5} />
      <Path d={ROAD} fill="none" stroke={muted} strokeWidth={2.6} />
      <Path d={ROAD} fill="none" stroke={card} strokeWidth={1.6} />
      <Path d="M59 23l2.5-4.5 2.5 4.5z" fill={ink} />
      {layer !== "base" && (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={CONTOURS} stroke={CONTOUR} strokeWidth={0.6} />
          {OVERLAYS[layer]}
        </G>
      )}
    </Svg>
  );
}

import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { Palettes, SlopeColors } from "../../constants";
import type { LayerChoice } from "../view";

const { accent, card, ground, ink, line, water } = Palettes.light;

/** As on the institute's tiles. */
const CONTOUR = "#9C8468";
const FOREST = "#D3E4CB";
const SNOWSHOE_ROUTE = "#5B2C9E";

const CONTOURS = [
  "M55 20c4-5 12-4 13 1s-5 9-10 7-5-5-3-8z",
  "M47 16c8-10 27-8 29 3s-7 18-18 17-17-12-11-20z",
  "M38 12c10-15 44-13 48 4s-11 30-28 28-29-19-20-32z",
  "M31 0c-12 16-6 30 6 40s28 16 42 7 26-25 17-47",
  "M15 0c-9 22 0 38 14 48s16 10 22 12M78 60c20-10 42-30 33-60",
  "M0 30c4 14 12 22 24 30M100 60c10-8 16-14 20-22",
].join("");
const ROUTE = "M36 60c8-6 2-12 12-15s18-2 14-10-2-9 0-13";

const OVERLAYS: Partial<Record<LayerChoice, ReactNode>> = {
  slope: (
    <>
      <Path
        d="M38 24c8 2 12 9 24 8s16-12 22-12c4 14-8 30-24 29S36 36 38 24z"
        fill={SlopeColors.from30}
      />
      <Path
        d="M44 31c6 2 10 5 19 4s13-7 18-9c0 10-9 20-21 19s-16-8-16-14z"
        fill={SlopeColors.from35}
      />
      <Path
        d="M52 36c8 2 17 0 25-5-3 7-9 12-16 11s-9-3-9-6z"
        fill={SlopeColors.from40}
      />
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

type LayerPreviewProps = { layer: LayerChoice | "base" };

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
      <Path d="M62 22l14-9L92 0h28v60H70l-6-18z" fill={line} />
      <Path d="M0 38c10-4 14 6 22 8s10 8 12 14H0z" fill={FOREST} />
      <Path d="M96 60c0-8 12-14 24-13v13z" fill={water} />
      {layer !== "base" && (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={CONTOURS} stroke={CONTOUR} strokeWidth={0.6} />
          {OVERLAYS[layer]}
        </G>
      )}
    </Svg>
  );
}

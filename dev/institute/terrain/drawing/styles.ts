type Rgb = readonly [red: number, green: number, blue: number];
type Colors = {
  meadow: Rgb;
  forest: Rgb;
  /** What the ground's colour is multiplied by in the deepest shade. */
  shade: Rgb;
};

export type ReliefStyle = {
  /** The RGBA bytes for each step of ink, snow, forest and dimness, in that order of significance. */
  palette: Int32Array;
  /** Metres between contour lines, by zoom. */
  contoursM: Record<number, number>;
};

export const TINT_STEPS = 8;
export const DIMNESS_STEPS = 64;

const SNOW: Rgb = [254, 254, 255];
const CONTOUR: Rgb = [140, 112, 78];
const CONTOUR_OPACITY = 0.65;

const mix = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

/** Looking a colour up is quicker than mixing it, and few colours compress well. */
function paletteOf({ meadow, forest, shade }: Colors): Int32Array {
  const palette = new Int32Array(TINT_STEPS ** 3 * DIMNESS_STEPS);
  const bytes = new Uint8ClampedArray(palette.buffer).fill(255);
  for (let tint = 0; tint < TINT_STEPS ** 3; tint++) {
    const [inked = 0, snowy = 0, wooded = 0] = [2, 1, 0].map(
      (place) =>
        (Math.floor(tint / TINT_STEPS ** place) % TINT_STEPS) /
        (TINT_STEPS - 1),
    );
    for (const channel of [0, 1, 2] as const) {
      const ground = mix(
        mix(meadow[channel], SNOW[channel], snowy),
        forest[channel],
        wooded,
      );
      for (let step = 0; step < DIMNESS_STEPS; step++) {
        const dimness = step / (DIMNESS_STEPS - 1);
        // Valleys are shaded more softly than summits, as if seen through haze.
        const shaded = dimness * mix(0.25, 1, dimness) * mix(0.75, 1, snowy);
        bytes[4 * (tint * DIMNESS_STEPS + step) + channel] = mix(
          ground * mix(1, shade[channel], shaded),
          CONTOUR[channel],
          inked * CONTOUR_OPACITY,
        );
      }
    }
  }
  return palette;
}

export const BASE_STYLE: ReliefStyle = {
  palette: paletteOf({
    meadow: [247, 248, 247],
    forest: [229, 238, 229],
    shade: [0.64, 0.68, 0.73],
  }),
  contoursM: {},
};

export const TOPO_STYLE: ReliefStyle = {
  palette: paletteOf({
    meadow: [249, 251, 245],
    forest: [220, 237, 211],
    shade: [0.54, 0.62, 0.75],
  }),
  contoursM: { 11: 200, 12: 100, 13: 40, 14: 20, 15: 20, 16: 10 },
};

/** Only for what has no role or label to be found by. */
export const TestIds = {
  chequer: "level-5-chequer",
  dangerMap: "danger-map",
  dots: "upper-end-dots",
  hatching: "outdated-hatching",
  positionDot: "position-dot",
  pressedPoint: "pressed-point",
  region: (id: string): string => `region-${id}`,
  terrainMap: "terrain-map",
  drawLayer: "draw-layer",
} as const;

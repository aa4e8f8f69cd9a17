// A full map's frames leave room for the region's chip above the line, and the panel below it.
import type { BBox } from "@lavina/domain";

function padFrame(
  [west, south, east, north]: BBox,
  shares: { above: number; below: number },
): BBox {
  const height = north - south;
  return [
    west,
    south - shares.below * height,
    east,
    north + shares.above * height,
  ];
}

export function getTourFrame(trackBBox: BBox): BBox {
  return padFrame(trackBBox, { above: 0.2, below: 0.3 });
}

export function getCruxFrame(cruxBBox: BBox): BBox {
  return padFrame(cruxBBox, { above: 0.25, below: 0.7 });
}

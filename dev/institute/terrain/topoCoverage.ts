import { shapeContains, type TopoCountry } from "@lavina/domain";
import { readCountries } from "../geography/countries";
import { createMemo, lazy } from "./memo";
import {
  boxOfPoints,
  overlaps,
  thinnedOutside,
  toLatLon,
  toPoints,
  type Box,
  type Point,
} from "./plane";

export const countries = lazy(readCountries);

const rings = createMemo<Point[][]>(3);

/** The countries' outlines, exact only inside the box. */
export function topoRingsAround(box: Box, licensed: TopoCountry[]): Point[][] {
  return licensed
    .flatMap((country) =>
      rings(country, () =>
        countries().outlines[country].coordinates.flat().map(toPoints),
      ),
    )
    .map((ring) => thinnedOutside(ring, box));
}

function crosses(box: Box, from: Point, to: Point): boolean {
  const sides = [box.left, box.right].flatMap((x) =>
    [box.top, box.bottom].map(
      (y) => (to.x - from.x) * (y - from.y) > (to.y - from.y) * (x - from.x),
    ),
  );
  return (
    overlaps(box, boxOfPoints([from, to])) &&
    sides.includes(true) &&
    sides.includes(false)
  );
}

export function hasTopo(box: Box, licensed: TopoCountry[]): boolean {
  const corner = toLatLon({ x: box.left, y: box.top });
  return (
    licensed.some((country) =>
      shapeContains(countries().outlines[country], corner),
    ) ||
    topoRingsAround(box, licensed).some((ring) =>
      ring.some((from, at) => crosses(box, from, ring[at + 1] ?? from)),
    )
  );
}

import { memoizeByIdentity, type Region } from "@lavina/domain";
import type { Size } from "../../hooks";
import { clamp, panBy, toView, type Camera } from "./camera";
import { getBounds, type Box } from "./projection";

export const COUNTRY_ASPECT_RATIO = 1.55;
const COUNTRY_MARGIN = 4;
const FOCUS_MARGIN = 32;
/** Close enough for names, and far enough to compare neighbours. */
const MAX_FOCUS_ZOOM = 4.5;
/** With no region to show, the country takes this share of the view's height. */
const FILL_SHARE = 0.72;

/** The camera that centres `box` in `view`, at least `margin` points from its edges. */
function fitBox(box: Box, view: Size, margin: number): Camera {
  const zoom = Math.min(
    (view.width - 2 * margin) / box.width,
    (view.height - 2 * margin) / box.height,
  );
  return { zoom, x: -box.x * zoom, y: -box.y * zoom };
}

/** `camera` takes map units to the view's points, and `extent` is the country's size in those. */
type CountryFit = { camera: Camera; extent: Size };

const getCountryBounds = memoizeByIdentity(getBounds);

export function fitCountry(regions: Region[], view: Size): CountryFit {
  const bounds = getCountryBounds(regions);
  const camera = fitBox(bounds, view, COUNTRY_MARGIN);
  return {
    camera,
    extent: {
      width: bounds.width * camera.zoom,
      height: bounds.height * camera.zoom,
    },
  };
}

/** The camera on top of `fit` that shows `regions`. */
export function focusRegions(
  regions: Region[],
  fit: CountryFit,
  view: Size,
): Camera {
  if (!regions.some(({ polygon }) => polygon)) {
    const zoom = Math.max((view.height * FILL_SHARE) / fit.extent.height, 1);
    return { zoom, x: 0, y: 0 };
  }
  const bounds = getBounds(regions);
  const zoom = clamp(
    fitBox(bounds, view, FOCUS_MARGIN).zoom / fit.camera.zoom,
    1,
    MAX_FOCUS_ZOOM,
  );
  const { x, y } = toView(bounds, fit.camera);
  // Centring far-apart regions would push the country to the top or the bottom of the view.
  const showsWholeHeight = fit.extent.height * zoom <= view.height / 2;
  return panBy(
    { zoom, x: 0, y: 0 },
    { x: -x * zoom, y: showsWholeHeight ? 0 : -y * zoom },
    fit.extent,
  );
}

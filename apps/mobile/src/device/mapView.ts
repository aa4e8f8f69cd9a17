import type { MapViewService } from "../providers";

export function createMapView(): MapViewService {
  return { Map: null };
}

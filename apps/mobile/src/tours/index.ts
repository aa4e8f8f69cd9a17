export { useActiveTourOverlay, useActiveTourRegionIds } from "./activeTour";
export { PlanningCheck } from "./check/PlanningCheck";
export { RenameTourButton } from "./detail/TourSettings";
export { TourDetail } from "./detail/TourDetail";
export { useTour } from "./hooks";
export type { ImportResult } from "./importer";
export { TourList } from "./list/TourList";
export {
  createToursStore,
  ToursProvider,
  useToursStore,
  type ToursStore,
} from "./store";
export type { TourLinks } from "./TourMapRows";

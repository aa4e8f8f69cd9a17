export { useActiveTourRegionIds } from "./activeTour";
export { PlanningCheck } from "./check/PlanningCheck";
export { RenameTourButton } from "./detail/TourSettings";
export { TourDetail } from "./detail/TourDetail";
export { useTour } from "./hooks";
export type { TourLinks } from "./links";
export { TourList } from "./list/TourList";
export { TourMap } from "./map/TourMap";
export { useActiveTourOverlay } from "./map/useActiveTourOverlay";
export {
  createToursStore,
  ToursProvider,
  useToursStore,
  type ToursStore,
} from "./store";

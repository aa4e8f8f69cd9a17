export { useActiveTourOverlay, useActiveTourRegionIds } from "./activeTour";
export { createToursStore, ToursProvider, type ToursStore } from "./store";

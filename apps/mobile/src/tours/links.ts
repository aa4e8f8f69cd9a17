import type { Shortfall } from "../shop";

/** Where Tour Detail and the planning check lead. */
export type TourLinks = {
  onOpenRegion: (regionId: string) => void;
  /** Pushes the tour's own map, at one crux if its number is given. */
  onOpenTourMap: (cruxNumber?: number) => void;
  onShortfall: (shortfall: Shortfall) => void;
  onOpenAreas: () => void;
};

export type MapViewService = object;

export * from "./useIosAnnouncement";
export * from "./useIsInView";
export * from "./useLaunch";
export * from "./useNow";
export * from "./useOpenLink";
export * from "./usePosition";
export * from "./useShareText";
export * from "./useSize";

export * from "./BulletinScreen";
export * from "./DangerMapScreen";
export * from "./RegionDetailScreen";
export * from "./RegionSearchScreen";

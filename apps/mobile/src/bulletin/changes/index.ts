export { useMarkRegionSeen, useRegionChanges } from "./hooks";

export { AreaList } from "./areas/AreaList";
export { DownloadProgress } from "./areas/DownloadProgress";
export { FailedDownloads } from "./areas/FailedDownloads";
export { useAreaBBox, useOfflineUsage } from "./areas/hooks";
export { DownloadRow } from "./order/DownloadRow";
export { useDownloadStatus } from "./order/hooks";
export { QuoteSheet } from "./order/QuoteSheet";
export { AreaPicker } from "./picker/AreaPicker";
export {
  createOfflineStore,
  OfflineProvider,
  type OfflineStore,
} from "./store";

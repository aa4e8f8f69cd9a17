export {
  areaById,
  areaOfPlan,
  bytesOnPhone,
  changeArea,
  describeArea,
  filesToFetch,
  isUnderWay,
  listMissingLayers,
  needsAttention,
  type OfflineArea,
} from "./areas";
export {
  canAutoRepair,
  cancelDownload,
  deleteArea,
  endDownload,
  endInterrupted,
  queueDownload,
  recordFetched,
  type DownloadEnd,
  type DownloadOrder,
} from "./downloads";
export {
  clearOrphanedFiles,
  collectTilesOfKind,
  filesOf,
  filesOutside,
  firstBatch,
  forgetFiles,
  getDownloadedFiles,
  getDownloadedLayers,
  getMapFilePath,
  getMissingFiles,
  hasFiles,
  listDownloadedFiles,
  recordMissingFiles,
  uniteFiles,
} from "./files";
export { balanceOf, EARLIER_ENTRIES } from "./ledger";
export {
  creditPurchase,
  dropLapsed,
  dropRejected,
  isCredited,
  noteWaiting,
  PACK_TILES,
  type StoreTransaction,
} from "./purchases";
export {
  quoteFor,
  refusalOf,
  sizeRefusal,
  SPARE_BYTES,
  type Quote,
  type Refusal,
} from "./quote";
export { repairWallet } from "./repair";
export {
  AREA_STATUSES,
  EMPTY_WALLET,
  LEDGER_REASONS,
  PRODUCT_IDS,
  type Area,
  type AreaStatus,
  type Edition,
  type LedgerEntry,
  type MapFile,
  type MapFiles,
  type ProductId,
  type Wallet,
} from "./types";

export { BalanceCard, type Shortfall } from "./BalanceCard";
export { History } from "./History";
export { Packs } from "./Packs";
export { RestorePurchases } from "./RestorePurchases";
export {
  createShopStore,
  ShopProvider,
  useBalance,
  useWallet,
  type ShopStore,
} from "./store";
export { WaitingPurchases } from "./WaitingPurchases";
export { tilesText } from "./wording";

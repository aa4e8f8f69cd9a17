import type { Services } from "../providers";
import type { Notices } from "./notices";
import type { Storage } from "./storage";

/** What every feature's store is made from. */
export type StoreContext = Services & { storage: Storage; notices: Notices };

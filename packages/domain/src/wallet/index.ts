export * from "./areas";
export * from "./downloads";
export * from "./files";
export { balanceOf, EARLIER_ENTRIES } from "./ledger";
export * from "./purchases";
export * from "./quote";
export * from "./repair";
export * from "./types";

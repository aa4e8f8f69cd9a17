export * from "./calls";
export { WireTileCatalogue } from "./catalogue";

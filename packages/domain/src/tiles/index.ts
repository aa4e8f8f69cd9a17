export * from "./bounds";
export * from "./corridor";
export * from "./paths";
export * from "./plan";
export * from "./tileSet";

export * from "./corridor";
export * from "./plan";
export * from "./tileSet";

export * from "./article";
export * from "./layout";
export * from "./library";
export * from "./regionProblems";

export * from "./basics";
export * from "./currencies";
export * from "./storage";
export * from "./transfers";
export * from "./trips";
export * from "./verdicts";

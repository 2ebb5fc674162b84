export * from "./colors";
export * from "./metrics";
export * from "./motion";
export * from "./typography";
export * from "./useTheme";

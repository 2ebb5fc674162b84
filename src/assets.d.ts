// Metro turns an imported asset into a module reference that expo-asset resolves.
declare module "*.flac" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.glb" {
  export { default } from "*.flac";
}

declare module "*.onnx" {
  export { default } from "*.flac";
}

declare module "*.png" {
  export { default } from "*.flac";
}

declare module "*.ttf" {
  export { default } from "*.flac";
}

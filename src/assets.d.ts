// Metro turns an imported asset into a module reference that expo-asset resolves.
declare module "*.onnx" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.png" {
  const assetModule: number;
  export default assetModule;
}

declare module "*.ttf" {
  const assetModule: number;
  export default assetModule;
}

/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

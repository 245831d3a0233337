declare module '*.db' {
  const assetId: number;
  export default assetId;
}

// Declared so that type checking does not need a content build.
declare module '*/content/content.json' {
  const manifest: import('./src/services').ContentManifest;
  export default manifest;
}

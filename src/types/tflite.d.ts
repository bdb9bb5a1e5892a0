/** A bundled model: Metro exports its numeric asset id. */
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

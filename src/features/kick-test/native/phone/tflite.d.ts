declare module '*.tflite' {
  /** Metro's id for the asset. */
  const asset: number;
  export default asset;
}

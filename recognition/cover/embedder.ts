export interface CoverEmbedder {
  /** Runs the cover model on one input tensor and returns its output tensor. */
  embed(input: Float32Array): Promise<Float32Array>;
}

export interface FrameSource {
  /** Waits for the next frame, sizes the context's canvas to it and draws it. */
  drawNextFrame(context: CanvasRenderingContext2D): Promise<void>;
}

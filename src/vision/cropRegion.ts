/** Width and height of the model's RGB input, in pixels. */
export const MODEL_INPUT_SIZE = 192;

export interface ImageSize {
  width: number;
  height: number;
}

/** A square in pixels of the upright, unmirrored image. Callers pad any part outside it with black. */
export interface CropRegion {
  x: number;
  y: number;
  size: number;
}

export function getFullImageRegion({ width, height }: ImageSize): CropRegion {
  const size = Math.max(width, height);
  return { x: (width - size) / 2, y: (height - size) / 2, size };
}

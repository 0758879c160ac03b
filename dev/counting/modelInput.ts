import { type CropRegion, type ImageSize, MODEL_INPUT_SIZE } from '@/vision/cropRegion';

/** Has the shape of a canvas's `ImageData`. */
export interface RgbaImage extends ImageSize {
  data: Uint8Array | Uint8ClampedArray;
}

/**
 * Crops and resizes `image` to the model's RGB input with bilinear sampling, padded with black.
 * On the phone, native code does this.
 */
export function createModelInput(
  { data, width, height }: RgbaImage,
  cropRegion: CropRegion,
): Uint8Array<ArrayBuffer> {
  const input = new Uint8Array(MODEL_INPUT_SIZE * MODEL_INPUT_SIZE * 3);
  const step = cropRegion.size / MODEL_INPUT_SIZE;
  for (let row = 0; row < MODEL_INPUT_SIZE; row++) {
    const y = cropRegion.y + (row + 0.5) * step - 0.5;
    if (y < 0 || y > height - 1) continue;
    const topOffset = Math.floor(y) * width * 4;
    const bottomOffset = Math.ceil(y) * width * 4;
    const yWeight = y - Math.floor(y);
    for (let column = 0; column < MODEL_INPUT_SIZE; column++) {
      const x = cropRegion.x + (column + 0.5) * step - 0.5;
      if (x < 0 || x > width - 1) continue;
      const left = Math.floor(x) * 4;
      const right = Math.ceil(x) * 4;
      const xWeight = x - Math.floor(x);
      for (let channel = 0; channel < 3; channel++) {
        const top =
          data[topOffset + left + channel]! * (1 - xWeight) +
          data[topOffset + right + channel]! * xWeight;
        const bottom =
          data[bottomOffset + left + channel]! * (1 - xWeight) +
          data[bottomOffset + right + channel]! * xWeight;
        input[(row * MODEL_INPUT_SIZE + column) * 3 + channel] = Math.round(
          top * (1 - yWeight) + bottom * yWeight,
        );
      }
    }
  }
  return input;
}

import { type CropRegion, type ImageSize, MODEL_INPUT_SIZE } from '@/vision/cropRegion';

/** Has the shape of a canvas's `ImageData`. */
export interface RgbaImage extends ImageSize {
  data: Uint8Array | Uint8ClampedArray;
}

interface FilterTap {
  index: number;
  weight: number;
}

/** For each output pixel along one axis, the source pixels that it covers and the share of each. */
function getFilterTaps(cropStart: number, cropSize: number, imageLength: number): FilterTap[][] {
  const step = cropSize / MODEL_INPUT_SIZE;
  const filterWidth = Math.max(1, step);
  return Array.from({ length: MODEL_INPUT_SIZE }, (_, outputIndex) => {
    const start = cropStart + (outputIndex + 0.5) * step - filterWidth / 2;
    const end = start + filterWidth;
    const taps: FilterTap[] = [];
    for (let index = Math.max(0, Math.floor(start)); index < Math.min(imageLength, end); index++) {
      const coverage = Math.min(end, index + 1) - Math.max(start, index);
      taps.push({ index, weight: coverage / filterWidth });
    }
    return taps;
  });
}

/**
 * Crops and resizes `image` to the model's RGB input with a box filter, padded with black.
 * On the phone, native code does this.
 */
export function createModelInput(
  { data, width, height }: RgbaImage,
  cropRegion: CropRegion,
): Uint8Array<ArrayBuffer> {
  const input = new Uint8ClampedArray(MODEL_INPUT_SIZE * MODEL_INPUT_SIZE * 3);
  const tapsByColumn = getFilterTaps(cropRegion.x, cropRegion.size, width);
  let inputOffset = 0;
  for (const rowTaps of getFilterTaps(cropRegion.y, cropRegion.size, height)) {
    for (const columnTaps of tapsByColumn) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (const row of rowTaps) {
        for (const column of columnTaps) {
          const offset = (row.index * width + column.index) * 4;
          const weight = row.weight * column.weight;
          red += weight * data[offset]!;
          green += weight * data[offset + 1]!;
          blue += weight * data[offset + 2]!;
        }
      }
      input[inputOffset++] = red;
      input[inputOffset++] = green;
      input[inputOffset++] = blue;
    }
  }
  return new Uint8Array(input.buffer);
}

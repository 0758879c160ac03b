// These functions run on the camera thread. A worklet captures its helpers when it is defined,
// so each helper must be declared above its callers.
import { MODEL_INPUT_SIZE, type CropRegion, type ImageSize } from '@/vision/cropRegion';

import type { Rotation } from './frameRotation';

interface Rectangle extends ImageSize {
  x: number;
  y: number;
}

interface ResizePlan {
  /** The size of the upright image. */
  imageSize: ImageSize;
  /** The requested crop, in whole pixels. */
  cropRegion: CropRegion;
  /** The part of `cropRegion` inside the image, in pixels of the unrotated buffer. */
  bufferCrop: Rectangle;
  /** The size that `bufferCrop` is scaled to before it is rotated. */
  bufferScale: ImageSize;
  /** Where the rotated pixels belong in the model's input. */
  destination: Rectangle;
}

const CHANNEL_COUNT = 3;
export const MODEL_INPUT_BYTE_LENGTH = MODEL_INPUT_SIZE * MODEL_INPUT_SIZE * CHANNEL_COUNT;

function rotateSize({ width, height }: ImageSize, rotation: Rotation): ImageSize {
  'worklet';
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Clips one axis of a crop to the image, and locates the clipped span in the model's input. */
function clipAxis(requestedStart: number, cropSize: number, imageLength: number) {
  'worklet';
  // The resize plugin reads outside the buffer if the crop misses it, so one pixel must overlap.
  const cropStart = Math.min(Math.max(Math.round(requestedStart), 1 - cropSize), imageLength - 1);
  const start = Math.max(cropStart, 0);
  const length = Math.min(cropStart + cropSize, imageLength) - start;
  const scale = MODEL_INPUT_SIZE / cropSize;
  const inputLength = Math.max(Math.round(length * scale), 1);
  const inputStart = Math.min(
    Math.round((start - cropStart) * scale),
    MODEL_INPUT_SIZE - inputLength,
  );
  return { cropStart, start, length, inputStart, inputLength };
}

/** Maps a rectangle of the upright image to the buffer that `rotation` turns into that image. */
function mapToBuffer(rectangle: Rectangle, imageSize: ImageSize, rotation: Rotation): Rectangle {
  'worklet';
  const { width, height } = rotateSize(rectangle, rotation);
  const rightMargin = imageSize.width - rectangle.x - rectangle.width;
  const bottomMargin = imageSize.height - rectangle.y - rectangle.height;
  switch (rotation) {
    case 0:
      return rectangle;
    case 90:
      return { x: rectangle.y, y: rightMargin, width, height };
    case 180:
      return { x: rightMargin, y: bottomMargin, width, height };
    case 270:
      return { x: bottomMargin, y: rectangle.x, width, height };
  }
}

/** Plans the resize plugin's crop, scale and rotation, which it applies in that order. */
export function getResizePlan(
  requestedRegion: CropRegion,
  bufferSize: ImageSize,
  rotation: Rotation,
): ResizePlan {
  'worklet';
  const imageSize = rotateSize(bufferSize, rotation);
  const size = Math.max(Math.round(requestedRegion.size), 1);
  const columns = clipAxis(requestedRegion.x, size, imageSize.width);
  const rows = clipAxis(requestedRegion.y, size, imageSize.height);
  const source = { x: columns.start, y: rows.start, width: columns.length, height: rows.length };
  const destination = {
    x: columns.inputStart,
    y: rows.inputStart,
    width: columns.inputLength,
    height: rows.inputLength,
  };
  return {
    imageSize,
    cropRegion: { x: columns.cropStart, y: rows.cropStart, size },
    bufferCrop: mapToBuffer(source, imageSize, rotation),
    bufferScale: rotateSize(destination, rotation),
    destination,
  };
}

/** Copies RGB `pixels` to `destination` in a black model input. The resize plugin cannot pad. */
export function padModelInput(pixels: Uint8Array, destination: Rectangle): Uint8Array<ArrayBuffer> {
  'worklet';
  const inputRowLength = MODEL_INPUT_SIZE * CHANNEL_COUNT;
  const input = new Uint8Array(MODEL_INPUT_BYTE_LENGTH);
  const offset = destination.y * inputRowLength + destination.x * CHANNEL_COUNT;
  const rowLength = destination.width * CHANNEL_COUNT;
  if (rowLength === inputRowLength) {
    input.set(pixels, offset);
    return input;
  }
  for (let row = 0; row < destination.height; row++) {
    const rowPixels = pixels.subarray(row * rowLength, (row + 1) * rowLength);
    input.set(rowPixels, offset + row * inputRowLength);
  }
  return input;
}

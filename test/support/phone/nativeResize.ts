// The native half of vision-camera-resize-plugin, after its ResizePlugin.cpp and ResizePlugin.mm.
import assert from 'node:assert';

import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { markAsHostValue } from './workletRuntime';

export function rotateCanvas(source: Canvas, clockwiseDegrees: number): Canvas {
  const { width, height } = source;
  const rotated =
    clockwiseDegrees % 180 === 0 ? createCanvas(width, height) : createCanvas(height, width);
  const context = rotated.getContext('2d');
  context.translate(rotated.width / 2, rotated.height / 2);
  context.rotate((clockwiseDegrees * Math.PI) / 180);
  context.drawImage(source, -width / 2, -height / 2);
  return rotated;
}

/** The native code checks none of this; it truncates, or reads outside the buffer. */
function assertValidGeometry(frame, crop, scale): void {
  const description = JSON.stringify({ crop, scale });
  const sizes = [crop.width, crop.height, scale.width, scale.height];
  assert([crop.x, crop.y, ...sizes].every(Number.isInteger), `Fractional pixels: ${description}`);
  assert(Math.min(...sizes) > 0, `Empty rectangle: ${description}`);
  assert(crop.x >= 0 && crop.x + crop.width <= frame.width, `x out of bounds: ${description}`);
  assert(crop.y >= 0 && crop.y + crop.height <= frame.height, `y out of bounds: ${description}`);
}

export const nativeResizePlugin = markAsHostValue({
  call(frame, { crop, scale, rotation, pixelFormat, dataType }): ArrayBuffer {
    assert.equal(frame.pixelFormat, 'yuv', 'Frame has invalid PixelFormat!');
    assert.match(rotation, /^(0|90|180|270)deg$/);
    assert.equal(`${pixelFormat} ${dataType}`, 'rgb uint8');
    assertValidGeometry(frame, crop, scale);

    const scaled = createCanvas(scale.width, scale.height);
    const { x, y, width, height } = crop;
    scaled
      .getContext('2d')
      .drawImage(frame.buffer, x, y, width, height, 0, 0, scale.width, scale.height);
    const rgba = rotateCanvas(scaled, parseInt(rotation, 10)).data();

    const rgb = new Uint8Array((rgba.length / 4) * 3);
    for (let pixel = 0; pixel < rgba.length / 4; pixel++) {
      rgb[3 * pixel] = rgba[4 * pixel];
      rgb[3 * pixel + 1] = rgba[4 * pixel + 1];
      rgb[3 * pixel + 2] = rgba[4 * pixel + 2];
    }
    return rgb.buffer;
  },
});

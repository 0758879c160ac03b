import * as fc from 'fast-check';

import { getResizePlan, padModelInput } from '../modelInput';

const BUFFER_SIZE = { width: 640, height: 480 };

function expectInside({ x, y, width, height }, bounds): void {
  expect([x, y, width, height].every(Number.isInteger)).toBe(true);
  expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
  expect(Math.min(width, height)).toBeGreaterThan(0);
  expect(x + width).toBeLessThanOrEqual(bounds.width);
  expect(y + height).toBeLessThanOrEqual(bounds.height);
}

describe('getResizePlan', () => {
  it.each([
    [0, { x: 10, y: 20 }],
    [90, { x: 20, y: 370 }],
    [180, { x: 530, y: 360 }],
    [270, { x: 520, y: 10 }],
  ] as const)('finds a top-left crop in a buffer that needs %d°', (rotation, expectedOrigin) => {
    const plan = getResizePlan({ x: 10, y: 20, size: 100 }, BUFFER_SIZE, rotation);

    expect(plan.bufferCrop).toEqual({ ...expectedOrigin, width: 100, height: 100 });
  });

  it('leaves room for padding where the crop extends past the image', () => {
    const plan = getResizePlan({ x: -96, y: 448, size: 384 }, BUFFER_SIZE, 90);

    expect(plan.destination).toEqual({ x: 48, y: 0, width: 144, height: 96 });
    expect(plan.bufferScale).toEqual({ width: 96, height: 144 });
  });

  it('reports the rounded crop that it used', () => {
    const plan = getResizePlan({ x: 10.4, y: -20.6, size: 300.5 }, BUFFER_SIZE, 0);

    expect(plan.cropRegion).toEqual({ x: 10, y: -21, size: 301 });
  });

  it('stays inside the buffer and the model input for any crop', () => {
    const coordinate = fc.integer({ min: -20_000, max: 20_000 }).map((tenths) => tenths / 10);
    const region = fc.record({ x: coordinate, y: coordinate, size: coordinate.map(Math.abs) });
    const rotation = fc.constantFrom(0, 90, 180, 270);

    fc.assert(
      fc.property(region, rotation, (cropRegion, degrees) => {
        const plan = getResizePlan(cropRegion, BUFFER_SIZE, degrees);
        expectInside(plan.bufferCrop, BUFFER_SIZE);
        expectInside(plan.destination, { width: 192, height: 192 });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('padModelInput', () => {
  it.each([
    ['full rows', { x: 0, y: 24, width: 192, height: 144 }],
    ['partial rows', { x: 48, y: 5, width: 144, height: 96 }],
  ])('surrounds %s with black', (_name, destination) => {
    const { x, y, width, height } = destination;
    const pixels = new Uint8Array(width * height * 3).map((_, index) => 1 + (index % 251));

    const input = padModelInput(pixels, destination);

    expect(input.findIndex(Boolean)).toBe((y * 192 + x) * 3);
    expect(input.findLastIndex(Boolean)).toBe(((y + height - 1) * 192 + x + width) * 3 - 1);
    expect(Buffer.compare(input.filter(Boolean), pixels)).toBe(0);
  });
});

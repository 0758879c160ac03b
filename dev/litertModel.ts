import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { MODEL_INPUT_SIZE } from '@/vision/cropRegion';

export interface LitertModel {
  /** Takes 192×192 RGB pixels and returns the model's 51 output values. */
  run(rgbPixels: Uint8Array<ArrayBuffer>): Promise<Float32Array>;
}

/** The runtime logs its start-up, and warns when there is no WebGPU. Real failures are thrown. */
async function loadRuntimeQuietly(wasmDirectory: string): Promise<void> {
  // `Module` holds Emscripten's options.
  Object.assign(globalThis, { Module: { printErr: () => undefined } });
  const { warn } = console;
  console.warn = (...values) => {
    if (!String(values[0]).includes('WebGPU')) warn(...values);
  };
  try {
    await loadLiteRt(wasmDirectory);
  } finally {
    console.warn = warn;
  }
}

/** Loads LiteRT and compiles the pose model, given as a URL or as bytes. Call it once a process. */
export async function loadLitertModel(
  wasmDirectory: string,
  source: string | Uint8Array,
): Promise<LitertModel> {
  await loadRuntimeQuietly(wasmDirectory);
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  return {
    async run(rgbPixels) {
      const input = new Tensor(rgbPixels, [1, MODEL_INPUT_SIZE, MODEL_INPUT_SIZE, 3]);
      const [output] = await model.run(input);
      input.delete();
      if (!output) throw new Error('The pose model returned no output tensor.');
      const keypoints = Float32Array.from(output.toTypedArray());
      output.delete();
      return keypoints;
    },
  };
}

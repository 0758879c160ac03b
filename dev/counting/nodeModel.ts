import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { MODEL_INPUT_SIZE } from '@/vision/cropRegion';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

export const MODEL_PATH = path.join(__dirname, '../../assets/models/movenet-lightning.tflite');

export interface NodeModel {
  /** Takes 192×192 RGB pixels and returns the model's 51 output values. */
  run(rgbPixels: Uint8Array<ArrayBuffer>): Promise<Float32Array>;
}

/** LiteRT.js targets browsers, so this provides the web worker globals that its loader uses. */
async function loadRuntime(): Promise<void> {
  const requireModule = createRequire(__filename);
  Object.assign(globalThis, {
    self: globalThis,
    // Emscripten's options. The runtime logs its start-up to stderr; failures are thrown.
    Module: { printErr: () => undefined },
    importScripts: (scriptPath: string) =>
      Object.assign(globalThis, { ModuleFactory: requireModule(scriptPath) }),
  });
  const packageDirectory = path.dirname(requireModule.resolve('@litertjs/core/package.json'));
  // The loader always probes for WebGPU, and warns with a stack trace that Node has none.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(path.join(packageDirectory, 'wasm'));
  } finally {
    console.warn = warn;
  }
}

async function compileModel(): Promise<NodeModel> {
  await loadRuntime();
  const model = await loadAndCompile(new Uint8Array(await readFile(MODEL_PATH)), {
    accelerator: 'wasm',
  });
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

let modelPromise: Promise<NodeModel> | undefined;

/** Loads the bundled pose model, once per process. */
export function loadNodeModel(): Promise<NodeModel> {
  modelPromise ??= compileModel();
  return modelPromise;
}

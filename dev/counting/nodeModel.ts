import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { type LitertModel, loadLitertModel } from '../litertModel';

export const MODEL_PATH = path.join(__dirname, '../../assets/models/movenet-lightning.tflite');

async function compileModel(): Promise<LitertModel> {
  const requireModule = createRequire(__filename);
  // LiteRT.js targets browsers, so it needs the web worker globals that its loader uses.
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: (scriptPath: string) =>
      Object.assign(globalThis, { ModuleFactory: requireModule(scriptPath) }),
  });
  const packageDirectory = path.dirname(requireModule.resolve('@litertjs/core/package.json'));
  return loadLitertModel(
    path.join(packageDirectory, 'wasm'),
    new Uint8Array(await readFile(MODEL_PATH)),
  );
}

let modelPromise: Promise<LitertModel> | undefined;

/** Loads the bundled pose model, once per process. */
export function loadNodeModel(): Promise<LitertModel> {
  modelPromise ??= compileModel();
  return modelPromise;
}

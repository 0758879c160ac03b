import { cpSync } from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');
const OUTPUT_DIRECTORY = path.join(__dirname, '../public/wasm');

/** Puts the WebAssembly builds of Skia and LiteRT where the browser entry serves them. */
export function copyWasmFiles(): void {
  cpSync(path.join(MODULES_DIRECTORY, '@litertjs/core/wasm'), OUTPUT_DIRECTORY, {
    recursive: true,
  });
  cpSync(
    path.join(MODULES_DIRECTORY, 'canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(OUTPUT_DIRECTORY, 'canvaskit.wasm'),
  );
}

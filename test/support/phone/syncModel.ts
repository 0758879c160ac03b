import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { MODEL_OUTPUT_LENGTH } from './nitroModules';

const INFERENCE_TIMEOUT_MS = 30_000;

/** The real model behind a blocking call, as on the camera thread. LiteRT.js is asynchronous. */
export async function startSyncModel() {
  const output = new Float32Array(new SharedArrayBuffer(4 * MODEL_OUTPUT_LENGTH));
  const doneFlag = new Int32Array(new SharedArrayBuffer(4));
  const worker = new Worker(path.join(__dirname, 'modelWorker.js'), {
    workerData: { output, doneFlag },
  });
  await once(worker, 'message');

  return {
    run(input: Uint8Array): Float32Array {
      Atomics.store(doneFlag, 0, 0);
      worker.postMessage(input);
      if (Atomics.wait(doneFlag, 0, 0, INFERENCE_TIMEOUT_MS) === 'timed-out') {
        throw new Error(`The model worker did not reply within ${INFERENCE_TIMEOUT_MS} ms`);
      }
      return output;
    },
    stop: () => worker.terminate(),
  };
}

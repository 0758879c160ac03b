import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';

import type { PoseFrame } from '@/domain/pose';

import type { ClipJob, ClipReply } from './clipWorker';

/** Estimates the poses of every job in `workerCount` processes. The model is single-threaded. */
export async function runClipJobs<Job extends ClipJob>(
  jobs: readonly Job[],
  workerCount: number,
  onFrames: (job: Job, frames: PoseFrame[]) => Promise<void>,
): Promise<void> {
  const pendingJobs = jobs.values();

  async function feedWorker(worker: ChildProcess): Promise<void> {
    const exitController = new AbortController();
    worker.once('exit', () => exitController.abort());
    for (const job of pendingJobs) {
      worker.send(job);
      const [reply] = (await once(worker, 'message', { signal: exitController.signal })) as [
        ClipReply,
      ];
      if ('errorMessage' in reply) throw new Error(reply.errorMessage);
      await onFrames(job, reply.frames);
    }
  }

  const workers = Array.from({ length: Math.min(workerCount, jobs.length) }, () =>
    fork(require.resolve('./clipWorker'), { serialization: 'advanced' }),
  );
  try {
    await Promise.all(workers.map(feedWorker));
  } finally {
    for (const worker of workers) worker.kill();
  }
}

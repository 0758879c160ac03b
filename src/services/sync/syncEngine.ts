import { getRetryDelayMs } from '@/domain/sync/backoff';

import type { SystemEvents } from '../deviceServices';
import { createSyncQueue, type SyncQueueOptions, type SyncTask } from './syncQueue';
import type { SessionChange } from '../sessions/sessionRepository';

interface SyncEngineOptions extends SyncQueueOptions {
  systemEvents: SystemEvents;
  /** Called when the queue is empty or a task has failed. `error` is `null` in the first case. */
  onRunEnd(error: unknown): void;
}

export interface SyncEngine {
  /** The result of a request in flight is discarded. Its task stays queued. */
  stop(): void;
}

function isSaveOrDelete({ current }: SessionChange): boolean {
  return !current || current.syncState === 'pending';
}

/** Runs one task at a time: at start, on save, delete, foreground and reconnect, and with backoff. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { sessionRepository, systemEvents, onRunEnd } = options;
  const queue = createSyncQueue(options);
  /** In order of last failure. Failed tasks run last, so one that always fails blocks no other. */
  const failedTaskIds = new Set<string>();
  let consecutiveFailureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = false;
  let isRunning = false;
  let isStopped = false;

  function selectNextTask(): SyncTask | undefined {
    const failedTasksById = new Map<string, SyncTask>();
    for (const task of queue.iterateTasks()) {
      if (!failedTaskIds.has(task.id)) return task;
      failedTasksById.set(task.id, task);
    }
    return [...failedTaskIds].map((taskId) => failedTasksById.get(taskId)).find(Boolean);
  }

  async function runTask(task: SyncTask): Promise<void> {
    failedTaskIds.delete(task.id);
    try {
      const recordResult = await task.send();
      if (!isStopped) recordResult();
      consecutiveFailureCount = 0;
    } catch (error) {
      failedTaskIds.add(task.id);
      consecutiveFailureCount += 1;
      throw error;
    }
  }

  async function runQueue(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(retryTimer);
    let error: unknown = null;
    try {
      for (let task = selectNextTask(); task && !isStopped; task = selectNextTask()) {
        await runTask(task);
      }
    } catch (taskError) {
      error = taskError;
    }
    isRunning = false;
    if (isStopped) return;
    if (error && !isInBackground) {
      retryTimer = setTimeout(runQueue, getRetryDelayMs(consecutiveFailureCount));
    }
    onRunEnd(error);
  }

  function pushChanges(): void {
    consecutiveFailureCount = 0;
    void runQueue();
  }

  function pushAndPullChanges(): void {
    queue.requestPull();
    pushChanges();
  }

  const subscriptions = [
    sessionRepository.subscribe((changes) => {
      if (changes.some(isSaveOrDelete)) pushChanges();
    }),
    systemEvents.onReconnect(pushAndPullChanges),
    systemEvents.onForeground(() => {
      isInBackground = false;
      pushAndPullChanges();
    }),
    systemEvents.onBackground(() => {
      isInBackground = true;
      clearTimeout(retryTimer);
    }),
  ];
  pushAndPullChanges();

  return {
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

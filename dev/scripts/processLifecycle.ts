import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const INTERRUPTED_EXIT_CODE = 130;

/** Replaces the default of exiting at once on Ctrl-C, so that the caller can stop its children. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  return controller.signal;
}

/** Runs a command in this terminal until it exits or `shutdownSignal` aborts. Returns its exit code. */
export async function runCommand(
  command: string,
  commandArguments: readonly string[],
  { shutdownSignal, ...options }: SpawnOptions & { shutdownSignal: AbortSignal },
): Promise<number> {
  if (shutdownSignal.aborted) return INTERRUPTED_EXIT_CODE;
  const child = spawn(command, commandArguments, { stdio: 'inherit', ...options });
  shutdownSignal.addEventListener('abort', () => child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode ?? INTERRUPTED_EXIT_CODE;
}

export function formatError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Sets the exit code that `main` resolves to, or prints its error without a stack trace. */
export async function runMain(main: () => Promise<number>): Promise<void> {
  try {
    process.exitCode = await main();
  } catch (error) {
    console.error(formatError(error));
    process.exitCode = 1;
  }
}

import path from 'node:path';

/** npm runs scripts in the project's root, and names the caller's directory in `INIT_CWD`. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Prints `message` and makes the process exit with status 1 when it ends. */
export function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => reportFailure(getErrorMessage(error)));
}

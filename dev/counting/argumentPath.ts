import path from 'node:path';

/** npm runs scripts in the project's root, and names the caller's directory in `INIT_CWD`. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

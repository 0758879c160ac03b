import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'upcount-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function runExpo(args: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Prints one result, and makes the process exit with code 1 if `isPassing` is false. */
export function reportCheck(description: string, isPassing: boolean): void {
  console.log(`${isPassing ? 'ok  ' : 'FAIL'} ${description}`);
  if (!isPassing) process.exitCode = 1;
}

/** Checks that two lists hold the same items in any order, and prints `actual` if they differ. */
export function reportListCheck(description: string, actual: string[], expected: string[]): void {
  const isPassing = [...actual].sort().join() === [...expected].sort().join();
  reportCheck(isPassing ? description : `${description}; found [${actual.join(', ')}]`, isPassing);
}

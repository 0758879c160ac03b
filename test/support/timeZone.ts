import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, and only the original changes the time zone.
const hostEnv: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string): void {
  hostEnv.TZ = timeZone;
}

export function restoreTimeZone(): void {
  setTimeZone(originalTimeZone);
}

import type { WorkoutMode } from './session';

export const WORKOUT_MODE_LABELS: Record<WorkoutMode, string> = {
  free: 'Free workout',
  challenge: '1-minute challenge',
};

const integerFormat = new Intl.NumberFormat('en-US');

/** 12345 → "12,345" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** (1, "rep") → "1 rep"; (1200, "rep") → "1,200 reps" */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** 65000 → "1:05" */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** 1540 → "1.5 s" */
export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

import { REFUSAL_ADVICE } from '../coaching/refusalAdvice';
import { formatCount, formatSeconds } from '../format';
import { computeMean } from '../statistics';
import type { FormReport, RefusalCount } from './formReport';

/** A trend compares the first and last few reps of a set that is at least twice this long. */
const TREND_REP_COUNT = 3;
const MIN_SPLIT_DROP_REPS = 3;
const MIN_DEPTH_LOSS_DEGREES = 8;
const MIN_SLOWDOWN_RATIO = 1.4;

/** The most useful advice that the report's figures support. */
export function selectFormTip(report: FormReport): string {
  return (
    describeTopRefusal(report.refusalCounts) ??
    describePaceDrop(report.splits ?? []) ??
    describeDepthLoss(report.depthAngles) ??
    describeSlowdown(report.repDurationsMs) ??
    `Every attempt counted. Keep that form and go for ${report.depthAngles.length + 1} next time.`
  );
}

export function describeTopRefusal([topRefusal]: readonly RefusalCount[]): string | null {
  if (!topRefusal) return null;
  const { label, tip } = REFUSAL_ADVICE[topRefusal.reason];
  return `${formatCount(topRefusal.count, 'attempt')} didn’t count: ${label.toLowerCase()}. ${tip}`;
}

function describePaceDrop(splits: readonly number[]): string | null {
  const firstSplit = splits[0] ?? 0;
  const lastSplit = splits.at(-1) ?? 0;
  if (firstSplit - lastSplit < MIN_SPLIT_DROP_REPS) return null;
  return `You did ${firstSplit} in the first 15 seconds and ${lastSplit} in the last. Start a little slower and hold that pace.`;
}

function describeDepthLoss(depthAngles: readonly number[]): string | null {
  const trend = measureTrend(depthAngles);
  if (!trend || trend.end - trend.start < MIN_DEPTH_LOSS_DEGREES) return null;
  return `Your last reps were ${Math.round(trend.end - trend.start)}° shallower than your first. Take a breath at the top and keep your depth.`;
}

function describeSlowdown(repDurationsMs: readonly number[]): string | null {
  const trend = measureTrend(repDurationsMs);
  if (!trend || trend.end / trend.start < MIN_SLOWDOWN_RATIO) return null;
  return `Your reps slowed from ${formatSeconds(trend.start)} to ${formatSeconds(trend.end)}, so you were near your limit. Rest two minutes before another set.`;
}

function measureTrend(values: readonly number[]): { start: number; end: number } | null {
  if (values.length < 2 * TREND_REP_COUNT) return null;
  return {
    start: computeMean(values.slice(0, TREND_REP_COUNT)),
    end: computeMean(values.slice(-TREND_REP_COUNT)),
  };
}

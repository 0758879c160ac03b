import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import type { CounterEvent } from '@/domain/counting/counter';
import type { RefusedAttempt, RepEvent } from '@/domain/session';

import { resolveArgumentPath } from './argumentPath';
import { estimatePoses } from './estimatePoses';
import { collectCounterEvents } from './replayFrames';
import { readVideoFrames, type VideoFrame } from './videoFrames';
import { formatError, runMain } from '../scripts/processLifecycle';

const USAGE = 'Usage: npm run --silent count -- [--json] VIDEO...';
const PROGRESS_INTERVAL_FRAME_COUNT = 300;

interface CountReport {
  file: string;
  reps: RepEvent[];
  refused: RefusedAttempt[];
}

function createReport(file: string, events: readonly CounterEvent[]): CountReport {
  const sessionId = randomUUID();
  const reps = events
    .filter((event) => event.type === 'rep')
    .map((rep, index) => ({
      sessionId,
      index,
      tStartMs: Math.round(rep.tStartMs),
      tDownMs: Math.round(rep.tDownMs),
      tUpMs: Math.round(rep.tUpMs),
      minElbowAngle: rep.minElbowAngle,
      bodyLineDeviation: rep.bodyLineDeviation,
    }));
  const refused = events
    .filter((event) => event.type === 'refused')
    .map(({ tMs, reason }) => ({ tMs: Math.round(tMs), reason }));
  return { file, reps, refused };
}

function formatReport({ file, reps, refused }: CountReport): string {
  const rows = [
    ...reps.map((rep) => ({
      tMs: rep.tUpMs,
      text: `rep ${rep.index + 1}, down to ${Math.round(rep.minElbowAngle)}°`,
    })),
    ...refused.map(({ tMs, reason }) => ({ tMs, text: `refused: ${reason}` })),
  ].sort((a, b) => a.tMs - b.tMs);
  return [
    `${file}: ${reps.length} counted, ${refused.length} refused`,
    ...rows.map(({ tMs, text }) => `${(tMs / 1000).toFixed(1).padStart(7)} s  ${text}`),
  ].join('\n');
}

async function* readFramesWithProgress(file: string): AsyncGenerator<VideoFrame> {
  let frameIndex = 0;
  for await (const frame of readVideoFrames(resolveArgumentPath(file))) {
    if (frameIndex++ % PROGRESS_INTERVAL_FRAME_COUNT === 0) {
      console.error(`${file}: counting at ${Math.round(frame.timestampMs / 1000)} s`);
    }
    yield frame;
  }
}

void runMain(async () => {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return 0;
  }
  if (files.length === 0) throw new Error(USAGE);

  let exitCode = 0;
  for (const file of files) {
    try {
      const frames = await estimatePoses(readFramesWithProgress(file));
      const report = createReport(file, collectCounterEvents(frames));
      console.log(values.json ? JSON.stringify(report) : formatReport(report));
    } catch (error) {
      console.error(`${file}: ${formatError(error)}`);
      exitCode = 1;
    }
  }
  return exitCode;
});

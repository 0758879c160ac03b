import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { resolveArgumentPath } from './argumentPath';
import {
  type ClipResult,
  countOutcomes,
  evaluateClip,
  printDetails,
  summarizeResults,
} from './benchReport';
import { type ClipLabel, readClipLabels } from './clipLabels';
import { plotClip } from './clipPlot';
import { CLIP_VARIANTS, type ClipVariant } from './clipVariants';
import { runClipJobs } from './clipWorkerPool';
import { runMain } from '../scripts/processLifecycle';

const VARIANT_NAMES = Object.keys(CLIP_VARIANTS) as ClipVariant[];
const LIMITED_OUTCOME_KINDS = ['missed', 'false-rep', 'wrong-reason'] as const;

const USAGE = `Usage: npm run bench:counting -- DIR [options]
  --variant NAME         all, ${VARIANT_NAMES.join(', ')} (default: plain)
  --clip TEXT            only the clips whose file name contains TEXT
  --plot DIR             write an SVG of each clip's angles and labels to DIR
  --workers N            number of processes (default: one for each core)
  --max-missed N, --max-false-rep N, --max-wrong-reason N
                         exit with status 1 if a variant has more than N of these`;

const limitSchema = z.coerce.number().nonnegative().default(Infinity);
const optionsSchema = z.object({
  variant: z.enum(['all', ...VARIANT_NAMES]).default('plain'),
  clip: z.string().default(''),
  plot: z.string().transform(resolveArgumentPath).optional(),
  workers: z.coerce.number().int().positive().default(availableParallelism()),
  'max-missed': limitSchema,
  'max-false-rep': limitSchema,
  'max-wrong-reason': limitSchema,
});

type Options = z.infer<typeof optionsSchema> & { clipDirectory: string };

function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' as const }]),
    ),
    allowPositionals: true,
  });
  const [clipDirectory] = positionals;
  if (clipDirectory === undefined || positionals.length > 1) throw new Error(USAGE);
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return { ...result.data, clipDirectory: resolveArgumentPath(clipDirectory) };
}

async function runVariant(
  variant: ClipVariant,
  labels: readonly ClipLabel[],
  options: Options,
): Promise<ClipResult[]> {
  const jobs = labels.map((label) => ({
    label,
    variant,
    videoPath: path.join(options.clipDirectory, label.file),
  }));
  const results: ClipResult[] = [];
  await runClipJobs(jobs, options.workers, async ({ label }, frames) => {
    results.push(evaluateClip(label, frames));
    console.error(`${variant} ${results.length}/${jobs.length}: ${label.file}`);
    if (options.plot === undefined) return;
    const plotPath = path.join(options.plot, `${path.parse(label.file).name}.${variant}.svg`);
    await writeFile(plotPath, plotClip(frames, label.attempts));
  });
  return results;
}

void runMain(async () => {
  const options = parseOptions();
  const labels = (await readClipLabels(options.clipDirectory)).filter(({ file }) =>
    file.includes(options.clip),
  );
  if (labels.length === 0)
    throw new Error(`labels.json has no clip that matches "${options.clip}".`);
  if (options.plot !== undefined) await mkdir(options.plot, { recursive: true });

  const summaries: Record<string, unknown> = {};
  const failures: string[] = [];
  for (const variant of options.variant === 'all' ? VARIANT_NAMES : [options.variant]) {
    const results = await runVariant(variant, labels, options);
    console.log(`\n# ${variant}`);
    printDetails(results);
    summaries[variant] = summarizeResults(results);
    for (const kind of LIMITED_OUTCOME_KINDS) {
      const count = countOutcomes(results, kind);
      const limit = options[`max-${kind}`];
      if (count > limit) failures.push(`${variant}: ${count} exceeds --max-${kind} ${limit}.`);
    }
  }
  console.table(summaries);
  if (failures.length > 0) throw new Error(failures.join('\n'));
  return 0;
});

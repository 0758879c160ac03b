import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

export const CLIP_GROUPS = ['side', 'diagonal', 'shallow', 'other'] as const;

const attemptLabelSchema = z.object({
  /** Seconds from the start of the clip to the attempt's lowest point. */
  t: z.number(),
  verdict: z.enum(['good', 'unclear', 'shallow', 'no-lockout', 'body-line', 'knee']),
});

const clipLabelSchema = z.object({
  file: z.string(),
  group: z.enum(CLIP_GROUPS),
  attempts: z.array(attemptLabelSchema).transform((attempts) => attempts.sort((a, b) => a.t - b.t)),
});

export type AttemptLabel = z.infer<typeof attemptLabelSchema>;
export type ClipLabel = z.infer<typeof clipLabelSchema>;

export async function readClipLabels(clipDirectory: string): Promise<ClipLabel[]> {
  const labelsPath = path.join(clipDirectory, 'labels.json');
  const result = z.array(clipLabelSchema).safeParse(JSON.parse(await readFile(labelsPath, 'utf8')));
  if (!result.success)
    throw new Error(`${labelsPath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

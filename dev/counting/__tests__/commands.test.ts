import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { repEventSchema } from '@/domain/session';

import { ATHLETE_FORMS, holdPose, performReps } from '../../athlete/movements';
import { renderAthleteVideo } from '../athleteVideo';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const directory = mkdtempSync(path.join(tmpdir(), 'upcount-commands-'));

function runScript(script: string, scriptArguments: string[]) {
  const npmArguments = ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', script, '--'];
  return spawnSync('npm', [...npmArguments, ...scriptArguments], {
    cwd: directory,
    encoding: 'utf8',
  });
}

/** Writes set.mp4: a good rep whose bottom is at 0.9 s, then a shallow one at 1.9 s. */
beforeAll(() => {
  const reps = [ATHLETE_FORMS.good, ATHLETE_FORMS.shallow].map((form) =>
    performReps(1, { ...form, repDurationMs: 1000 }),
  );
  const frames = renderAthleteVideo(
    [holdPose(400), ...reps, holdPose(200)],
    { width: 480, height: 360 },
    { fps: 15 },
  );
  execFileSync(
    'ffmpeg',
    '-v error -f rawvideo -pix_fmt rgba -s 480x360 -r 15 -i - set.mp4'.split(' '),
    {
      cwd: directory,
      input: Buffer.concat(Array.from(frames, ({ image }) => Buffer.from(image.data))),
    },
  );
});
afterAll(() => rmSync(directory, { recursive: true }));

describe('count --json, given a missing file and a video by relative paths', () => {
  let result;
  beforeAll(() => {
    result = runScript('count', ['--json', 'missing.mp4', 'set.mp4']);
  });

  it('prints only the report of the video on stdout', () => {
    expect(JSON.parse(result.stdout)).toMatchObject({
      file: 'set.mp4',
      reps: [{ index: 0 }],
      refused: [{ reason: 'too-shallow' }],
    });
  });

  it('reports reps in the stored format', () => {
    const [rep] = JSON.parse(result.stdout).reps;

    expect(repEventSchema.parse(rep)).toEqual(rep);
  });

  it('fails with the name of the missing file and the cause', () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/missing\.mp4: .*No such file/),
    });
  });
});

describe('bench:counting, given a shallow rep that is labelled good', () => {
  let result;
  beforeAll(() => {
    const attempts = [0.9, 1.9].map((t) => ({ t, verdict: 'good' }));
    writeFileSync(
      path.join(directory, 'labels.json'),
      JSON.stringify([{ file: 'set.mp4', group: 'side', attempts }]),
    );
    result = runScript('bench:counting', ['.', '--max-missed', '0', '--plot', 'plots']);
  });

  it('lists the error', () => {
    expect(result.stdout).toContain('set.mp4 at 1.9 s: missed (labelled good, got too-shallow');
  });

  it('fails because the limit is exceeded', () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('1 exceeds --max-missed 0'),
    });
  });

  it('plots the clip with its events', () => {
    expect(readFileSync(path.join(directory, 'plots/set.plain.svg'), 'utf8')).toContain(
      '>too-shallow<',
    );
  });
});

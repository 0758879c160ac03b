import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readVideoFrames } from '../videoFrames';

const directory = mkdtempSync(path.join(tmpdir(), 'upcount-video-'));
afterAll(() => rmSync(directory, { recursive: true }));

function encodeMedia(fileName: string, filterGraph: string): string {
  const mediaPath = path.join(directory, fileName);
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    filterGraph,
    '-fps_mode',
    'vfr',
    `file:${mediaPath}`,
  ]);
  return mediaPath;
}

async function readAllFrames(videoPath: string) {
  const frames = [];
  for await (const frame of readVideoFrames(videoPath)) frames.push(frame);
  return frames;
}

/** Writes a quarter turn into the matrix of the MP4 track header, as a phone held upright does. */
function addRotationMetadata(videoPath: string): void {
  const bytes = readFileSync(videoPath);
  const matrixOffset = bytes.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) =>
    bytes.writeInt32BE(value * 0x10000, matrixOffset + 4 * index),
  );
  writeFileSync(videoPath, bytes);
}

it('keeps the timestamps of a variable frame rate', async () => {
  const frames = await readAllFrames(
    encodeMedia('variable.mkv', "testsrc=r=10:d=1,select='lt(n,2)+gt(n,7)'"),
  );

  expect(frames.map((frame) => frame.timestampMs)).toEqual([0, 100, 800, 900]);
});

it('reduces 120 fps to 30', async () => {
  expect(await readAllFrames(encodeMedia('fast.mp4', 'testsrc=r=120:d=1'))).toHaveLength(30);
});

it.each([
  ['large', 's=1920x1080', { width: 640, height: 360 }],
  ['tall', 's=1080x1920', { width: 360, height: 640 }],
  ['odd-sized', 's=201x113', { width: 201, height: 113 }],
  ['anamorphic', 's=200x200,setsar=2', { width: 400, height: 200 }],
])('fits a %s video within 640 square pixels', async (name, options, expectedSize) => {
  const [{ image }] = await readAllFrames(encodeMedia(`${name}.mp4`, `testsrc=d=0.04:${options}`));

  expect({ width: image.width, height: image.height }).toEqual(expectedSize);
});

it('applies rotation metadata', async () => {
  const videoPath = encodeMedia('rotated.mp4', 'testsrc=d=0.04:s=320x240');
  addRotationMetadata(videoPath);

  const [{ image }] = await readAllFrames(videoPath);
  expect([image.width, image.height]).toEqual([240, 320]);
});

it('opens a file whose name has spaces, quotes and a colon', async () => {
  expect(await readAllFrames(encodeMedia("-día 1: it's 100%.MOV", 'testsrc=d=0.04'))).toHaveLength(
    1,
  );
});

it('names the cause when the file is missing', async () => {
  await expect(readAllFrames(path.join(directory, 'missing.mp4'))).rejects.toThrow('No such file');
});

it('names the cause when the file has only sound', async () => {
  await expect(readAllFrames(encodeMedia('sound.wav', 'sine=d=0.1'))).rejects.toThrow(
    'no video frames',
  );
});

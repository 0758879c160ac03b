import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import type { ImageSize } from '@/vision/cropRegion';

import type { RgbaImage } from './modelInput';

export interface VideoFrame {
  image: RgbaImage;
  /** Presentation time from the start of the video. */
  timestampMs: number;
}

type FrameHeader = ImageSize & { timestampMs: number };

/** Reduces a video to what the phone's camera delivers: about 30 fps, square pixels, 640 at most. */
const CAMERA_FILTERS = [
  "select='isnan(prev_selected_t)+gte(t-prev_selected_t,0.028)'",
  "scale='min(iw*sar,640*min(1,dar))':'ow/dar'",
];

/** Raw video has no timestamps or size, so `showinfo` logs them, with `pts` in microseconds. */
const OUTPUT_FILTERS = ['format=rgba', 'settb=AVTB', 'showinfo=checksum=0'];
const FRAME_HEADER_PATTERN = /^\[Parsed_showinfo.* n: *\d+ pts: *(-?\d+) .* s:(\d+)x(\d+) /;
const ERROR_PATTERN = /\[(?:error|fatal)\] (?:file:.*: )?(.+)/;

async function* parseFrameHeaders(
  logLines: AsyncIterable<string>,
  errorMessages: string[],
): AsyncGenerator<FrameHeader> {
  let imageSize: ImageSize | undefined;
  for await (const line of logLines) {
    const errorMessage = ERROR_PATTERN.exec(line)?.[1];
    if (errorMessage) errorMessages.push(errorMessage);
    const match = FRAME_HEADER_PATTERN.exec(line);
    if (!match) continue;
    // ffmpeg scales every frame to the size of the first.
    imageSize ??= { width: Number(match[2]), height: Number(match[3]) };
    yield { ...imageSize, timestampMs: Number(match[1]) / 1000 };
  }
}

function describeFailure(ffmpegMessage: string | undefined): string {
  const hasNoVideo = ffmpegMessage === undefined || ffmpegMessage.includes('matches no streams');
  return hasNoVideo ? 'The file has no video frames' : ffmpegMessage;
}

/** Returns a function that reads exactly `byteCount` bytes, or null if the stream ends first. */
function createByteReader(stream: Readable): (byteCount: number) => Promise<Buffer | null> {
  const chunks: AsyncIterator<Buffer> = stream[Symbol.asyncIterator]();
  let remainder = Buffer.alloc(0);
  return async (byteCount) => {
    const parts: Buffer[] = [remainder];
    for (let length = remainder.length; length < byteCount;) {
      const chunk = await chunks.next();
      if (chunk.done) return null;
      parts.push(chunk.value);
      length += chunk.value.length;
    }
    const bytes = Buffer.concat(parts);
    remainder = bytes.subarray(byteCount);
    return bytes.subarray(0, byteCount);
  };
}

/** Decodes a video file with ffmpeg into upright frames. `filters` are extra ffmpeg video filters. */
export async function* readVideoFrames(
  videoPath: string,
  filters: readonly string[] = [],
): AsyncGenerator<VideoFrame> {
  const filterGraph = [...CAMERA_FILTERS, ...filters, ...OUTPUT_FILTERS].join(',');
  const ffmpeg = spawn('ffmpeg', [
    ...['-nostdin', '-nostats', '-hide_banner', '-loglevel', 'level+info'],
    // The `file:` prefix stops ffmpeg from reading a colon in the name as a protocol.
    ...['-i', `file:${videoPath}`, '-map', '0:V:0', '-vf', filterGraph],
    ...['-fps_mode', 'passthrough', '-f', 'rawvideo', 'pipe:1'],
  ]);
  await once(ffmpeg, 'spawn').catch((cause: unknown) => {
    throw new Error('Cannot start ffmpeg. Install version 5.1 or later on the PATH.', { cause });
  });

  const closeEvent = once(ffmpeg, 'close');
  const readBytes = createByteReader(ffmpeg.stdout);
  const errorMessages: string[] = [];
  let frameCount = 0;
  try {
    for await (const { timestampMs, width, height } of parseFrameHeaders(
      createInterface(ffmpeg.stderr),
      errorMessages,
    )) {
      const data = await readBytes(width * height * 4);
      if (data === null) continue;
      frameCount++;
      yield { image: { data, width, height }, timestampMs };
    }
    const [exitCode] = await closeEvent;
    if (exitCode !== 0 || frameCount === 0) {
      throw new Error(`Cannot read the video: ${describeFailure(errorMessages[0])}`);
    }
  } finally {
    ffmpeg.stdout.destroy();
    ffmpeg.kill();
  }
}

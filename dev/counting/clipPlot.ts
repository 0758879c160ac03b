import {
  DOWN_ELBOW_ANGLE,
  MAX_BODY_LINE_DEVIATION,
  UP_ELBOW_ANGLE,
} from '@/domain/counting/thresholds';
import type { PoseFrame } from '@/domain/pose';

import type { AttemptLabel } from './clipLabels';
import { getEventName, getEventTime } from './clipScore';
import { replayCounter } from './replayFrames';

const PIXELS_PER_MS = 0.1;
const PIXELS_PER_DEGREE = 2;
/** Room around the plot for its captions. */
const MARGIN = 140;
const GRID_ANGLES = [
  UP_ELBOW_ANGLE,
  DOWN_ELBOW_ANGLE,
  MAX_BODY_LINE_DEVIATION,
  -MAX_BODY_LINE_DEVIATION,
];
const MAX_ANGLE = 180;
const MIN_ANGLE = -60;

const getX = (timestampMs: number) => Math.round(MARGIN + timestampMs * PIXELS_PER_MS);
const getY = (angle: number) => Math.round(MARGIN + (MAX_ANGLE - angle) * PIXELS_PER_DEGREE);

/** Draws a vertical line at `timestampMs`, with its caption beyond the `captionAngle` end. */
function drawMarker(
  timestampMs: number,
  caption: string,
  captionAngle: number,
  color: string,
): string {
  const x = getX(timestampMs);
  const rotation = captionAngle === MAX_ANGLE ? -90 : 90;
  return `<path d="M${x} ${getY(MAX_ANGLE)}V${getY(MIN_ANGLE)}" stroke="${color}" stroke-dasharray="3"/>
    <text transform="translate(${x} ${getY(captionAngle)}) rotate(${rotation})" x="4" y="4" fill="${color}">${caption}</text>`;
}

/** Returns an SVG of the counter's angles, with labels above and the counter's events below. */
export function plotClip(frames: readonly PoseFrame[], attempts: readonly AttemptLabel[]): string {
  const steps = replayCounter(frames);
  const endX = getX(frames.at(-1)?.timestampMs ?? 0);

  function drawSeries(
    caption: string,
    captionAngle: number,
    color: string,
    angles: (number | null)[],
  ): string {
    const commands = frames.map(({ timestampMs }, index) => {
      const angle = angles[index] ?? null;
      const command = (angles[index - 1] ?? null) === null ? 'M' : 'L';
      return angle === null ? '' : `${command}${getX(timestampMs)} ${getY(angle)}`;
    });
    return `<path d="${commands.join('')}" fill="none" stroke="${color}"/>
      <text x="20" y="${getY(captionAngle)}" fill="${color}">${caption}</text>`;
  }

  const elbowAngles = steps.map(({ state }) => state.elbowAngle);
  const hipSags = steps.map(({ state }) => state.recentPostures.at(-1)?.hipSag ?? null);
  const events = steps.flatMap((step) => step.event ?? []);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${endX + MARGIN}" height="${getY(MIN_ANGLE) + MARGIN}" font-family="sans-serif" font-size="12">`,
    '<rect width="100%" height="100%" fill="white"/>',
    ...GRID_ANGLES.map(
      (angle) =>
        `<path d="M${MARGIN} ${getY(angle)}H${endX}" stroke="silver"/><text x="${MARGIN - 34}" y="${getY(angle) + 4}">${angle}°</text>`,
    ),
    ...attempts.map(({ t, verdict }) => drawMarker(t * 1000, verdict, MAX_ANGLE, 'dimgray')),
    ...events.map((event) =>
      drawMarker(
        getEventTime(event),
        getEventName(event),
        MIN_ANGLE,
        event.type === 'rep' ? 'green' : 'firebrick',
      ),
    ),
    drawSeries('Elbow angle', 125, 'mediumblue', elbowAngles),
    drawSeries('Hip sag', 0, 'chocolate', hipSags),
    '</svg>',
  ].join('\n');
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { JOINT_NAMES } from '@/domain/pose';

import { IMAGE_SIZE, listEvents, repairFrames } from '../../../test/support/countingHarness';
import { mapJoints } from '../keypoints';

function readTrace(name: string) {
  const { width, height } = IMAGE_SIZE;
  const rows = readFileSync(path.join(__dirname, 'traces', `${name}.csv`), 'utf8')
    .trim()
    .split('\n');
  return rows.map((row) => {
    const [timestampMs, ...values] = row.split(',').map(Number);
    const readSide = (sideIndex: number) =>
      mapJoints((jointName) => {
        const [x, y, score] = values.slice(3 * (2 * JOINT_NAMES.indexOf(jointName) + sideIndex));
        return { x: x / width, y: y / height, confidence: score / 100 };
      });
    return { timestampMs, aspectRatio: width / height, left: readSide(0), right: readSide(1) };
  });
}

it.each([
  ['diagonal-view', 'rep'],
  ['flared-elbows', 'rep'],
  ['knees-flat-shins', 'knees-down'],
])('the %s trace gives %s', (name, expected) => {
  expect(listEvents(repairFrames(readTrace(name)))).toEqual([expected]);
});

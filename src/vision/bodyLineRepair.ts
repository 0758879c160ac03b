import type { Point } from '@/domain/counting/geometry';
import type { Joint, JointName, SideJoints } from '@/domain/pose';

import { filterJoint, type JointSamples } from './jointFilter';
import { getMidlineJoint, type PixelPose } from './keypoints';

/** MoveNet reads a sag of 30° as about 23°. It reads a pike without bias. */
const SAG_GAIN = 1.25;

/** Hips and knees are in body coordinates, in which a rigid body is still. */
export interface BodyLineState {
  ankles: JointSamples;
  hips: JointSamples;
  knees: JointSamples;
}

export const INITIAL_BODY_LINE_STATE: BodyLineState = { ankles: [], hips: [], knees: [] };

/** Body coordinates put `origin` at (0, 0) and `origin + axis` at (1, 0). */
function toBodyCoordinates(joint: Joint, origin: Point, axis: Point): Joint {
  const x = joint.x - origin.x;
  const y = joint.y - origin.y;
  const squaredLength = axis.x ** 2 + axis.y ** 2;
  return {
    x: (x * axis.x + y * axis.y) / squaredLength,
    y: (y * axis.x - x * axis.y) / squaredLength,
    confidence: joint.confidence,
  };
}

function toImageCoordinates({ x, y, confidence }: Joint, origin: Point, axis: Point): Joint {
  return {
    x: origin.x + x * axis.x - y * axis.y,
    y: origin.y + x * axis.y + y * axis.x,
    confidence,
  };
}

function correctHipBias(hip: Joint, axis: Point): Joint {
  const isSagging = hip.y * axis.x > 0;
  return isSagging ? { ...hip, y: SAG_GAIN * hip.y } : hip;
}

/**
 * Returns the body's midline, moved to start at `nearShoulder`. One side alone looks bent from a
 * raised or diagonal camera, because shoulders, hips and feet differ in width.
 */
export function repairBodyLine(
  previous: BodyLineState,
  pose: PixelPose,
  nearShoulder: Point,
  timestampMs: number,
): { state: BodyLineState; joints: Pick<SideJoints, 'hip' | 'knee' | 'ankle'> } {
  const shoulder = getMidlineJoint(pose, 'shoulder');
  const ankle = filterJoint(previous.ankles, getMidlineJoint(pose, 'ankle'), timestampMs);
  const axis = { x: ankle.joint.x - shoulder.x, y: ankle.joint.y - shoulder.y };
  const getBodyJoint = (name: JointName) =>
    toBodyCoordinates(getMidlineJoint(pose, name), shoulder, axis);
  const hip = filterJoint(previous.hips, getBodyJoint('hip'), timestampMs);
  const knee = filterJoint(previous.knees, getBodyJoint('knee'), timestampMs);
  return {
    state: { ankles: ankle.samples, hips: hip.samples, knees: knee.samples },
    joints: {
      hip: toImageCoordinates(correctHipBias(hip.joint, axis), nearShoulder, axis),
      knee: toImageCoordinates(knee.joint, nearShoulder, axis),
      ankle: toImageCoordinates({ ...ankle.joint, x: 1, y: 0 }, nearShoulder, axis),
    },
  };
}

import type { Point } from '../counting/geometry';
import { isJointVisible } from '../counting/posture';
import {
  BODY_SIDES,
  JOINT_NAMES,
  type BodySide,
  type Joint,
  type JointName,
  type PoseFrame,
} from '../pose';

/** In points from the top left of the preview. */
export interface Skeleton {
  /** Each pair of points is one bone. */
  boneEnds: Point[];
  joints: Point[];
  faultyJoints: Point[];
}

export interface SkeletonOptions {
  previewSize: { width: number; height: number };
  isMirrored: boolean;
  /** Null draws both sides. */
  side: BodySide | null;
  faultyJoint: JointName | null;
}

export const EMPTY_SKELETON: Skeleton = { boneEnds: [], joints: [], faultyJoints: [] };

const BONES = [
  ['wrist', 'elbow'],
  ['elbow', 'shoulder'],
  ['shoulder', 'hip'],
  ['hip', 'knee'],
  ['knee', 'ankle'],
] as const;

/** Maps the visible joints of `frame` onto a preview that shows the whole image, letterboxed. */
export function projectSkeleton(frame: PoseFrame, options: SkeletonOptions): Skeleton {
  const { previewSize, isMirrored, side, faultyJoint } = options;
  const imageWidth = Math.min(previewSize.width, previewSize.height * frame.aspectRatio);
  const imageHeight = imageWidth / frame.aspectRatio;
  const projectJoint = ({ x, y }: Joint): Point => ({
    x: previewSize.width / 2 + (isMirrored ? 0.5 - x : x - 0.5) * imageWidth,
    y: previewSize.height / 2 + (y - 0.5) * imageHeight,
  });

  const drawnSides = (side ? [side] : BODY_SIDES).map((name) => frame[name]);
  const projectJoints = (names: readonly JointName[]) =>
    drawnSides
      .flatMap((joints) => names.map((name) => joints[name]))
      .filter(isJointVisible)
      .map(projectJoint);
  return {
    boneEnds: drawnSides
      .flatMap((joints) => BONES.map(([start, end]) => [joints[start], joints[end]]))
      .filter((ends) => ends.every(isJointVisible))
      .flat()
      .map(projectJoint),
    joints: projectJoints(JOINT_NAMES),
    faultyJoints: projectJoints(faultyJoint ? [faultyJoint] : []),
  };
}

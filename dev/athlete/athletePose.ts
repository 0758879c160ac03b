import { DEGREES_PER_RADIAN, getDistance, type Point } from '@/domain/counting/geometry';
import {
  type BodySide,
  JOINT_NAMES,
  type JointName,
  type PoseFrame,
  type SideJoints,
} from '@/domain/pose';

export interface AthletePose {
  stance: 'plank' | 'knees' | 'standing';
  elbowAngle: number;
  /** Degrees off straight at the hip: positive sags, negative pikes. Ignored when standing. */
  bodyLineDeviation: number;
  /** Degrees by which the shins are raised off the floor in the `knees` stance. */
  shinAngle: number;
  /** The image side that the head points to, which is also the body side facing the camera. */
  facing: BodySide;
  /** Forward displacement of the whole athlete, hands included, as a fraction of the frame width. */
  handShift: number;
  /** Image width divided by height. */
  aspectRatio: number;
  /** 1 fills the frame comfortably. */
  scale: number;
  /** Confidence of the side facing the camera. The far side gets two thirds of it. */
  confidence: number;
}

export type Skeleton = Record<JointName, Point>;

export const DEFAULT_POSE: AthletePose = {
  stance: 'plank',
  elbowAngle: 170,
  bodyLineDeviation: 0,
  shinAngle: 0,
  facing: 'left',
  handShift: 0,
  aspectRatio: 4 / 3,
  scale: 1,
  confidence: 0.9,
};

// Body coordinates: the unit is the athlete's height, the floor is y = 0 and the head points to -x.
const UPPER_ARM_LENGTH = 0.175;
const FOREARM_LENGTH = 0.16;
const TORSO_LENGTH = 0.3;
const THIGH_LENGTH = 0.24;
const SHIN_LENGTH = 0.24;
const PLANTED_WRIST: Point = { x: -0.23, y: -0.025 };
const PLANTED_ANKLE: Point = { x: 0.47, y: -0.09 };
const PLANTED_KNEE: Point = { x: 0.2, y: -0.04 };

/** `heading` is in degrees, clockwise from the +x axis. */
export function movePoint(origin: Point, heading: number, distance: number): Point {
  return {
    x: origin.x + distance * Math.cos(heading / DEGREES_PER_RADIAN),
    y: origin.y + distance * Math.sin(heading / DEGREES_PER_RADIAN),
  };
}

export function getHeading(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x) * DEGREES_PER_RADIAN;
}

/** Distance between the free ends of two segments that meet at `angle` degrees. */
function getSpan(firstLength: number, secondLength: number, angle: number): number {
  return getDistance({ x: firstLength, y: 0 }, movePoint({ x: 0, y: 0 }, angle, secondLength));
}

/** The point at the given distances from `start` and `end`, clockwise of start→end if `sign` is 1. */
function findVertex(
  start: Point,
  startDistance: number,
  end: Point,
  endDistance: number,
  sign: number,
): Point {
  const span = getDistance(start, end);
  const cosine = (startDistance ** 2 + span ** 2 - endDistance ** 2) / (2 * startDistance * span);
  const offset = Math.acos(Math.min(1, cosine)) * DEGREES_PER_RADIAN;
  return movePoint(start, getHeading(start, end) + sign * offset, startDistance);
}

function buildStandingSkeleton({ elbowAngle }: AthletePose): Skeleton {
  const ankle = { x: 0, y: -0.045 };
  const knee = movePoint(ankle, -90, SHIN_LENGTH);
  const hip = movePoint(knee, -90, THIGH_LENGTH);
  const shoulder = movePoint(hip, -90, TORSO_LENGTH);
  const elbow = movePoint(shoulder, 95, UPPER_ARM_LENGTH);
  const wrist = movePoint(elbow, 275 - elbowAngle, FOREARM_LENGTH);
  return { shoulder, elbow, wrist, hip, knee, ankle };
}

/** Joint positions in body coordinates. */
export function buildSkeleton(pose: AthletePose): Skeleton {
  if (pose.stance === 'standing') return buildStandingSkeleton(pose);

  const isOnKnees = pose.stance === 'knees';
  const wrist = PLANTED_WRIST;
  const pivot = isOnKnees ? PLANTED_KNEE : PLANTED_ANKLE;
  const legLength = isOnKnees ? THIGH_LENGTH : THIGH_LENGTH + SHIN_LENGTH;
  const armSpan = getSpan(UPPER_ARM_LENGTH, FOREARM_LENGTH, pose.elbowAngle);
  const bodySpan = getSpan(TORSO_LENGTH, legLength, 180 - pose.bodyLineDeviation);

  const shoulder = findVertex(wrist, armSpan, pivot, bodySpan, -1);
  const elbow = findVertex(shoulder, UPPER_ARM_LENGTH, wrist, FOREARM_LENGTH, -1);
  const hip = findVertex(
    shoulder,
    TORSO_LENGTH,
    pivot,
    legLength,
    Math.sign(pose.bodyLineDeviation),
  );
  const knee = movePoint(hip, getHeading(hip, pivot), THIGH_LENGTH);
  const ankle = isOnKnees ? movePoint(knee, -pose.shinAngle, SHIN_LENGTH) : pivot;
  return { shoulder, elbow, wrist, hip, knee, ankle };
}

/** Maps body coordinates to fractions of the image: `origin + scale * point` on each axis. */
export function getProjection(pose: AthletePose): { origin: Point; scale: Point } {
  const direction = pose.facing === 'left' ? 1 : -1;
  const heightInFrameWidths = pose.scale * Math.min(0.82, 0.78 / pose.aspectRatio);
  return {
    origin: { x: 0.5 - direction * pose.handShift, y: pose.aspectRatio < 1 ? 0.72 : 0.84 },
    scale: { x: direction * heightInFrameWidths, y: heightInFrameWidths * pose.aspectRatio },
  };
}

/** The exact joints of the athlete, as a perfect estimator would report them. */
export function createPoseFrame(overrides: Partial<AthletePose> = {}, timestampMs = 0): PoseFrame {
  const pose = { ...DEFAULT_POSE, ...overrides };
  const skeleton = buildSkeleton(pose);
  const { origin, scale } = getProjection(pose);

  function projectSide(side: BodySide): SideJoints {
    const confidence = side === pose.facing ? pose.confidence : (pose.confidence * 2) / 3;
    const entries = JOINT_NAMES.map((name) => {
      const { x, y } = skeleton[name];
      return [name, { x: origin.x + scale.x * x, y: origin.y + scale.y * y, confidence }];
    });
    return Object.fromEntries(entries) as SideJoints;
  }

  return {
    timestampMs,
    aspectRatio: pose.aspectRatio,
    left: projectSide('left'),
    right: projectSide('right'),
  };
}

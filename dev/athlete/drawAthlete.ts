import { DEGREES_PER_RADIAN, type Point } from '@/domain/counting/geometry';
import type { ImageSize } from '@/vision/cropRegion';

import {
  type AthletePose,
  buildSkeleton,
  DEFAULT_POSE,
  getHeading,
  getProjection,
  movePoint,
  type Skeleton,
} from './athletePose';

/** The part of the 2D context that the DOM and @napi-rs/canvas have in common. */
export type DrawingContext = Pick<
  CanvasRenderingContext2D,
  'arc' | 'beginPath' | 'fillRect' | 'restore' | 'rotate' | 'save' | 'scale' | 'translate'
> & { fillStyle: unknown; fill(): void };

const ROOM_COLORS = { wall: '#2B3538', skirting: '#222A2D', floor: '#3B342E', mat: '#1C4A3C' };
const NEAR_COLORS = { skin: '#E2AC86', shirt: '#D9534A', shorts: '#4673B8', shoe: '#F1F3F2' };
const FAR_COLORS = { skin: '#B98562', shirt: '#A83E38', shorts: '#34568C', shoe: '#B9BFBC' };
const HAIR_COLOR = '#5A3A24';
const EYE_COLOR = '#2A1C14';
/** The far limbs show slightly beside the near ones, as they do from a real camera. */
const FAR_SIDE_OFFSET: Point = { x: -0.014, y: -0.008 };

type BodyColors = typeof NEAR_COLORS;

function drawDisc(context: DrawingContext, color: string, center: Point, radius: number): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(center.x, center.y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Draws a round-capped segment that tapers between two radii. */
function drawSegment(
  context: DrawingContext,
  color: string,
  [start, end]: [Point, Point],
  [startRadius, endRadius]: [number, number],
): void {
  const normal = (getHeading(start, end) + 90) / DEGREES_PER_RADIAN;
  context.fillStyle = color;
  context.beginPath();
  context.arc(start.x, start.y, startRadius, normal, normal + Math.PI);
  context.arc(end.x, end.y, endRadius, normal + Math.PI, normal + 2 * Math.PI);
  context.fill();
}

function drawLeg(
  context: DrawingContext,
  { hip, knee, ankle }: Skeleton,
  colors: BodyColors,
  footAngle: number,
): void {
  const toe = movePoint(ankle, getHeading(knee, ankle) + footAngle, 0.078);
  const hem = movePoint(hip, getHeading(hip, knee), 0.14);
  drawSegment(context, colors.skin, [hip, knee], [0.054, 0.034]);
  drawSegment(context, colors.skin, [knee, ankle], [0.035, 0.02]);
  drawSegment(context, colors.shoe, [ankle, toe], [0.028, 0.016]);
  drawSegment(context, colors.shorts, [hip, hem], [0.063, 0.047]);
}

function drawArm(
  context: DrawingContext,
  { shoulder, elbow, wrist }: Skeleton,
  colors: BodyColors,
  handHeading: number,
): void {
  drawSegment(context, FAR_COLORS.skin, [shoulder, elbow], [0.039, 0.028]);
  drawSegment(context, colors.skin, [shoulder, elbow], [0.036, 0.025]);
  drawSegment(context, colors.skin, [elbow, wrist], [0.026, 0.017]);
  drawSegment(context, colors.skin, [wrist, movePoint(wrist, handHeading, 0.065)], [0.018, 0.01]);
}

function drawTorsoAndHead(context: DrawingContext, { shoulder, hip }: Skeleton): void {
  context.save();
  context.translate(shoulder.x, shoulder.y);
  // The head is drawn upright and facing -x, with the shoulder as its origin.
  context.rotate((getHeading(hip, shoulder) + 90) / DEGREES_PER_RADIAN);
  drawSegment(
    context,
    FAR_COLORS.skin,
    [
      { x: 0, y: 0 },
      { x: -0.004, y: -0.1 },
    ],
    [0.03, 0.025],
  );
  drawDisc(context, HAIR_COLOR, { x: 0, y: -0.145 }, 0.058);
  drawSegment(
    context,
    NEAR_COLORS.skin,
    [
      { x: -0.018, y: -0.133 },
      { x: -0.034, y: -0.095 },
    ],
    [0.044, 0.025],
  );
  drawDisc(context, NEAR_COLORS.skin, { x: -0.063, y: -0.122 }, 0.01);
  drawDisc(context, FAR_COLORS.skin, { x: 0.006, y: -0.128 }, 0.011);
  drawDisc(context, EYE_COLOR, { x: -0.044, y: -0.139 }, 0.0055);
  context.restore();
  drawSegment(
    context,
    NEAR_COLORS.shirt,
    [
      movePoint(shoulder, getHeading(shoulder, hip), 0.025),
      movePoint(hip, getHeading(hip, shoulder), 0.07),
    ],
    [0.068, 0.058],
  );
}

/** Fills the canvas with the room alone, as when the athlete is out of view. */
export function drawRoom(context: DrawingContext, { width, height }: ImageSize): void {
  const { origin, scale } = getProjection({ ...DEFAULT_POSE, aspectRatio: width / height });
  const unit = scale.y * height;
  const floorY = origin.y * height;
  context.fillStyle = ROOM_COLORS.wall;
  context.fillRect(0, 0, width, height);
  context.fillStyle = ROOM_COLORS.skirting;
  context.fillRect(0, floorY - 0.12 * unit, width, height);
  context.fillStyle = ROOM_COLORS.floor;
  context.fillRect(0, floorY - 0.08 * unit, width, height);
  context.fillStyle = ROOM_COLORS.mat;
  context.fillRect(width / 2 - 0.55 * unit, floorY - 0.035 * unit, 1.1 * unit, 0.08 * unit);
}

/** Fills the canvas with the room and the athlete, whose joints match `createPoseFrame`. */
export function drawAthlete(
  context: DrawingContext,
  imageSize: ImageSize,
  overrides: Partial<AthletePose> = {},
): void {
  const { width, height } = imageSize;
  const pose = { ...DEFAULT_POSE, ...overrides, aspectRatio: width / height };
  const skeleton = buildSkeleton(pose);
  const { origin, scale } = getProjection(pose);
  const footAngle = pose.stance === 'knees' ? 15 : 75;
  const handHeading = pose.stance === 'standing' ? getHeading(skeleton.elbow, skeleton.wrist) : 168;

  drawRoom(context, imageSize);
  context.save();
  context.translate(origin.x * width, origin.y * height);
  context.scale(scale.x * width, scale.y * height);

  context.save();
  context.translate(FAR_SIDE_OFFSET.x, FAR_SIDE_OFFSET.y);
  drawLeg(context, skeleton, FAR_COLORS, footAngle);
  drawArm(context, skeleton, FAR_COLORS, handHeading);
  context.restore();

  drawLeg(context, skeleton, NEAR_COLORS, footAngle);
  drawTorsoAndHead(context, skeleton);
  drawArm(context, skeleton, NEAR_COLORS, handHeading);
  context.restore();
}

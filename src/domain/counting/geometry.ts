/** A position in square units, with `y` growing downward. */
export interface Point {
  x: number;
  y: number;
}

export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Removes floating-point error, so that a value exactly at a threshold compares equal to it. */
export function roundMeasurement(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns `from` when `fraction` is 0 and `to` when it is 1, and extrapolates beyond them. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + fraction * (to.x - from.x), y: from.y + fraction * (to.y - from.y) };
}

/** Degrees by which the path `start`→`vertex`→`end` turns: 0 if straight, positive if clockwise. */
export function getTurnAngle(start: Point, vertex: Point, end: Point): number {
  const inX = vertex.x - start.x;
  const inY = vertex.y - start.y;
  const outX = end.x - vertex.x;
  const outY = end.y - vertex.y;
  return Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY) * DEGREES_PER_RADIAN;
}

/** The interior angle at `vertex`, from 0 to 180 degrees. */
export function getInteriorAngle(start: Point, vertex: Point, end: Point): number {
  return 180 - Math.abs(getTurnAngle(start, vertex, end));
}

/** The angle between a segment and the horizontal, from 0 to 90 degrees. */
export function getIncline(from: Point, to: Point): number {
  return Math.atan2(Math.abs(to.y - from.y), Math.abs(to.x - from.x)) * DEGREES_PER_RADIAN;
}

/** The vertical distance from the line through `start` and `end` up to `point`. */
export function getHeightAboveLine(point: Point, start: Point, end: Point): number {
  return start.y + ((end.y - start.y) * (point.x - start.x)) / (end.x - start.x) - point.y;
}

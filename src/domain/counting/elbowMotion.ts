/** Degrees by which the elbow angle must move back for a change of direction to be real. */
const MIN_REVERSAL_ANGLE = 25;

/** The elbow's current direction of travel and the furthest angle reached in that direction. */
export interface ElbowMotion {
  direction: 'bending' | 'extending';
  extremeAngle: number;
}

export function stepElbowMotion(motion: ElbowMotion, elbowAngle: number): ElbowMotion {
  const isBending = motion.direction === 'bending';
  const reversal = isBending ? elbowAngle - motion.extremeAngle : motion.extremeAngle - elbowAngle;
  if (reversal < 0) return { direction: motion.direction, extremeAngle: elbowAngle };
  if (reversal < MIN_REVERSAL_ANGLE) return motion;
  return { direction: isBending ? 'extending' : 'bending', extremeAngle: elbowAngle };
}

/** Angles are in degrees. Every limit is inclusive: a value equal to it passes. */

export const DOWN_ELBOW_ANGLE = 90;
export const UP_ELBOW_ANGLE = 160;
export const ELBOW_SMOOTHING_FRAME_COUNT = 3;

/** Applies to the mean confidence of a side's shoulder, elbow, wrist and hip. */
export const MIN_SIDE_CONFIDENCE = 0.5;
/** A single joint below this confidence is treated as not visible. */
export const MIN_JOINT_CONFIDENCE = 0.35;
export const TRACKING_TIMEOUT_MS = 2000;

export const MAX_BODY_LINE_DEVIATION = 25;
/** As a fraction of the frame's width. */
export const MAX_WRIST_SHIFT = 0.15;
/** Angle between the body and the horizontal: nearer level than upright. */
export const MAX_BODY_INCLINE = 45;
/** In arm lengths above the wrist–ankle line. A plank has 0.1 or more, and a kneeling one about 0. */
export const MIN_KNEE_CLEARANCE = 0.05;
/** A low knee that is bent less than this belongs to a sagging plank, not a kneeling one. */
export const MIN_KNEELING_BEND = 20;
/** In arm lengths. Bending a vertical arm from 160° to 90° lowers the shoulder by 0.28. */
export const MIN_SHOULDER_DESCENT = 0.14;

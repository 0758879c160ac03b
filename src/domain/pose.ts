export const BODY_SIDES = ['left', 'right'] as const;
export const JOINT_NAMES = ['shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;

/** The athlete's own side. `left` faces the camera when the head is at the image's left. */
export type BodySide = (typeof BODY_SIDES)[number];
export type JointName = (typeof JOINT_NAMES)[number];

/** `x` and `y` are fractions of the upright, unmirrored image; `y` grows downward. */
export interface Joint {
  x: number;
  y: number;
  confidence: number;
}

export type SideJoints = Record<JointName, Joint>;

export interface PoseFrame {
  /** Capture time on the camera's monotonic clock. */
  timestampMs: number;
  /** Image width divided by height, needed to measure angles in square units. */
  aspectRatio: number;
  left: SideJoints;
  right: SideJoints;
}

export interface PoseEstimate {
  /** Joints corrected for measurement. The counter reads these. */
  frame: PoseFrame;
  /** Joints where they appear in the image. The skeleton overlay draws these. */
  overlayFrame: PoseFrame;
}

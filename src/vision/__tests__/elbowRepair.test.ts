import { UP_ELBOW_ANGLE } from '@/domain/counting/thresholds';

import { createPoseFrame } from '../../../dev/athlete/athletePose';
import { estimateElbowAngle } from '../elbowRepair';

it.each([
  { confidence: 1, expectedIsUp: true },
  { confidence: 0.5, expectedIsUp: false },
])(
  'reads 150° at elbow confidence $confidence as Up: $expectedIsUp',
  ({ confidence, expectedIsUp }) => {
    const { left } = createPoseFrame({ elbowAngle: 150, aspectRatio: 1, facing: 'left' });

    const angle = estimateElbowAngle({ ...left, elbow: { ...left.elbow, confidence } }, 0);

    expect(angle >= UP_ELBOW_ANGLE).toBe(expectedIsUp);
  },
);

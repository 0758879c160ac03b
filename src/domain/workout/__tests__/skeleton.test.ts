import { createPoseFrame } from '../../../../dev/athlete/athletePose';
import { EMPTY_SKELETON, projectSkeleton } from '../skeleton';

const OPTIONS = {
  previewSize: { width: 400, height: 400 },
  isMirrored: false,
  side: 'left',
  faultyJoint: 'hip',
};

test.each([
  { aspectRatio: 2, isMirrored: false, expected: { x: 100, y: 250 } },
  { aspectRatio: 2, isMirrored: true, expected: { x: 300, y: 250 } },
  { aspectRatio: 0.5, isMirrored: false, expected: { x: 150, y: 300 } },
])(
  'a joint lands on the letterboxed image at aspect ratio $aspectRatio, mirrored $isMirrored',
  ({ aspectRatio, isMirrored, expected }) => {
    const frame = createPoseFrame({ aspectRatio });
    frame.left.hip = { x: 0.25, y: 0.75, confidence: 0.9 };

    expect(projectSkeleton(frame, { ...OPTIONS, isMirrored }).faultyJoints).toEqual([expected]);
  },
);

test('nothing is drawn when nobody is in view', () => {
  expect(projectSkeleton(createPoseFrame({ confidence: 0 }), OPTIONS)).toEqual(EMPTY_SKELETON);
});

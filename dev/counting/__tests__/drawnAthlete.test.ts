import { listEvents } from '../../../test/support/countingHarness';
import { ATHLETE_FORMS, holdPose, performReps } from '../../athlete/movements';
import { renderAthleteVideo } from '../athleteVideo';
import { estimatePoses } from '../estimatePoses';
import { collectCounterEvents, replaySetup } from '../replayFrames';

const PORTRAIT_SIZE = { width: 480, height: 640 };
const LANDSCAPE_SIZE = { width: 640, height: 360 };

function estimateMovements(movements, imageSize = PORTRAIT_SIZE, pose = {}) {
  return estimatePoses(renderAthleteVideo(movements, imageSize, { fps: 15, ...pose }));
}

/** One rep and the descent of the next, which shows that the first has ended. */
function performAttempt(form: string) {
  const options = ATHLETE_FORMS[form];
  return [holdPose(400, options), performReps(1.5, { ...options, repDurationMs: 1000 })];
}

describe('through the real model at 15 fps', () => {
  it.each([
    ['good', 'rep'],
    ['shallow', 'too-shallow'],
    ['no-lockout', 'arms-not-straightened'],
    ['sagging', 'hips-low'],
    ['piked', 'hips-high'],
    ['on-knees', 'knees-down'],
  ])('the %s form gives %s', async (form, expected) => {
    expect(listEvents(await estimateMovements(performAttempt(form)))).toEqual([expected]);
  });

  it.each([
    ['fast reps to 110°', performReps(3, { bottomAngle: 110, repDurationMs: 667 })],
    ['knee reps with flat shins', performReps(1.5, { stance: 'knees', repDurationMs: 1000 })],
    [
      'hip dips with straight arms',
      {
        durationMs: 1500,
        getPose: (elapsedMs) => ({ bodyLineDeviation: 40 * Math.sin(elapsedMs / 160) }),
      },
    ],
  ])('%s do not count', async (_, movement) => {
    const frames = await estimateMovements([holdPose(400, movement.getPose(0)), movement]);

    expect(listEvents(frames)).not.toContain('rep');
  });

  it('the on-knees form counts in the knee variant', async () => {
    expect(listEvents(await estimateMovements(performAttempt('on-knees')), 'knee')).toEqual([
      'rep',
    ]);
  });

  it('an athlete who faces right in landscape counts on the right side', async () => {
    const frames = await estimateMovements(performAttempt('good'), LANDSCAPE_SIZE, {
      facing: 'right',
    });

    expect(collectCounterEvents(frames)).toMatchObject([{ type: 'rep', side: 'right' }]);
  });

  it('an athlete who stands and then holds a plank becomes ready', async () => {
    const frames = await estimateMovements([holdPose(500, { stance: 'standing' }), holdPose(1600)]);

    expect(replaySetup(frames).at(-1).status).toBe('ready');
  });
});

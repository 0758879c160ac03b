import { drawAthlete, drawRoom } from '../../athlete/drawAthlete';
import { ATHLETE_FORMS, performReps } from '../../athlete/movements';
import { devSettings } from '../devSettings';
import type { FrameSource } from './frameSource';

/** The athlete holds a plank through "Ready" and a challenge's countdown. */
const INITIAL_PLANK_MS = 4500;

/** The drawn athlete, who follows the dev panel's pace, form and activity as they change. */
export function createAthleteSource(): FrameSource {
  let previousTimeMs = performance.now() + INITIAL_PLANK_MS;
  let repProgress = 0;

  return {
    async drawNextFrame(context) {
      await new Promise(requestAnimationFrame);
      const { activity, form, repsPerMinute, repLimit } = devSettings.getState();
      const timeMs = Math.max(previousTimeMs, performance.now());
      repProgress = Math.min(
        repLimit ?? Infinity,
        repProgress + ((timeMs - previousTimeMs) * repsPerMinute) / 60_000,
      );
      previousTimeMs = timeMs;

      const size =
        innerWidth > innerHeight ? { width: 640, height: 480 } : { width: 480, height: 640 };
      Object.assign(context.canvas, size);
      if (activity === 'away') drawRoom(context, size);
      else if (activity === 'standing') drawAthlete(context, size, { stance: 'standing' });
      else {
        const options = { ...ATHLETE_FORMS[repProgress > 0 ? form : 'good'], repDurationMs: 1000 };
        drawAthlete(context, size, performReps(Infinity, options).getPose(repProgress * 1000));
      }
    },
  };
}

import { REFUSAL_ADVICE } from './refusalAdvice';
import type { WorkoutView } from '../workout/workoutView';

interface StatusMessage {
  kind: 'warning' | 'positive' | 'neutral';
  text: string;
  hint?: string;
}

/** The most urgent thing to show over the preview, if there is one. */
export function selectStatusMessage(view: WorkoutView): StatusMessage | null {
  if (view.finishSeconds !== null) {
    return {
      kind: 'warning',
      text: `Finishing in ${view.finishSeconds}`,
      hint: 'Get into a plank to keep going',
    };
  }
  if (view.correction) return { kind: 'warning', text: REFUSAL_ADVICE[view.correction].correction };
  if (view.hasJustStarted)
    return { kind: 'positive', text: view.mode === 'challenge' ? 'Go' : 'Ready' };
  if (view.phase === 'active' && view.side === null) {
    return { kind: 'warning', text: REFUSAL_ADVICE['out-of-view'].correction };
  }
  if (view.phase === 'active' && view.leadOverBest !== null) return describeLead(view.leadOverBest);
  return view.variant === 'knee' ? { kind: 'neutral', text: 'Knee push-ups' } : null;
}

function describeLead(lead: number): StatusMessage {
  if (lead > 0) return { kind: 'positive', text: `${lead} ahead of best` };
  return { kind: 'neutral', text: lead === 0 ? 'Level with best' : `${-lead} behind best` };
}

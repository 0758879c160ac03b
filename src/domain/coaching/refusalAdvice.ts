import type { JointName } from '../pose';
import type { RefusalReason } from '../session';

interface RefusalAdvice {
  /** Names the fault in a report. */
  label: string;
  /** Shown and spoken during the set. */
  correction: string;
  /** Read after the set. */
  tip: string;
  faultyJoint: JointName | null;
}

export const REFUSAL_ADVICE: Record<RefusalReason, RefusalAdvice> = {
  'too-shallow': {
    label: 'Too shallow',
    correction: 'Go lower',
    tip: 'Lower your chest until your elbows bend to a right angle.',
    faultyJoint: 'elbow',
  },
  'arms-not-straightened': {
    label: 'Arms not straightened',
    correction: 'Straighten your arms',
    tip: 'Push all the way up to straight arms before you go down again.',
    faultyJoint: 'elbow',
  },
  'hips-low': {
    label: 'Hips low',
    correction: 'Lift your hips',
    tip: 'Squeeze your glutes and brace your stomach to keep your hips in line.',
    faultyJoint: 'hip',
  },
  'hips-high': {
    label: 'Hips high',
    correction: 'Lower your hips',
    tip: 'Bring your hips down until your body makes one straight line.',
    faultyJoint: 'hip',
  },
  'knees-down': {
    label: 'Knees down',
    correction: 'Lift your knees',
    tip: 'Keep your legs straight, or count knee push-ups in a free workout.',
    faultyJoint: 'knee',
  },
  'too-fast': {
    label: 'Too fast',
    correction: 'Slow down',
    tip: 'Control the way down instead of dropping.',
    faultyJoint: null,
  },
  'hands-moved': {
    label: 'Hands moved',
    correction: 'Keep your hands still',
    tip: 'Plant your hands under your shoulders and leave them there.',
    faultyJoint: 'wrist',
  },
  'out-of-view': {
    label: 'Out of view',
    correction: 'Stay in view',
    tip: 'Move the phone back until it sees you from head to toe, and add some light.',
    faultyJoint: null,
  },
};

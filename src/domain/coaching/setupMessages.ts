import type { SetupStatus } from '../counting/setup';

/** `title` is shown large and spoken; `hint` is for someone who is still near the phone. */
export const SETUP_MESSAGES: Record<SetupStatus, { title: string; hint: string }> = {
  'step-back': { title: 'Step back', hint: 'Fit your whole body in the picture, about 2 m away.' },
  'turn-sideways': { title: 'Turn sideways', hint: 'The camera needs to see you from the side.' },
  'get-into-plank': { title: 'Get into a plank', hint: 'Straight arms, straight body.' },
  holding: { title: 'Hold it', hint: 'Stay still for one second.' },
  ready: { title: 'Ready', hint: 'Full depth, straight arms, straight body.' },
};

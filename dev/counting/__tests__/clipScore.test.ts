import { scoreClip } from '../clipScore';

const createRep = (tUpMs: number) => ({ type: 'rep', tUpMs });
const createRefusal = (reason: string) => ({ type: 'refused', tMs: 2500, reason });

it.each([
  ['a rep on a good attempt', 'good', [createRep(2500)], ['found']],
  ['a rep exactly 5 s after a good attempt', 'good', [createRep(7000)], ['found']],
  ['a rep more than 5 s late', 'good', [createRep(7001)], ['missed', 'false-rep']],
  ['a rep before the attempt', 'good', [createRep(1900)], ['false-rep', 'missed']],
  [
    'a second rep on one attempt',
    'good',
    [createRep(2500), createRep(3000)],
    ['found', 'false-rep'],
  ],
  ['a rep on an unclear attempt', 'unclear', [createRep(2500)], []],
  ['a rep on a bad attempt', 'knee', [createRep(2500)], ['wrong-reason', 'false-rep']],
  ['a refusal with the labelled reason', 'knee', [createRefusal('knees-down')], ['right-reason']],
  ['a refusal with another reason', 'knee', [createRefusal('hips-low')], ['wrong-reason']],
  ['silence on a bad attempt', 'shallow', [], ['wrong-reason']],
  [
    'a refusal beside a found rep',
    'good',
    [createRefusal('too-shallow'), createRep(3000)],
    ['found', 'false-refusal'],
  ],
])('scores %s', (_, verdict, events, expectedKinds) => {
  const outcomes = scoreClip([{ t: 2, verdict }], events);

  expect(outcomes.map((outcome) => outcome.kind)).toEqual(expectedKinds);
});

it('gives a rep to the last attempt before it', () => {
  const attempts = [1, 2].map((t) => ({ t, verdict: 'good' }));

  expect(scoreClip(attempts, [createRep(2500)])).toMatchObject([
    { kind: 'missed', tMs: 1000 },
    { kind: 'found', tMs: 2000 },
  ]);
});

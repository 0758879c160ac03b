import { countRefusals, createFormReport } from '../formReport';
import { selectFormTip } from '../formTip';

function createReport(mode, repTimesMs) {
  const repEvents = repTimesMs.map((tUpMs) => ({
    tStartMs: tUpMs - 900,
    tUpMs,
    minElbowAngle: 80,
  }));
  return createFormReport({ session: { mode }, detail: { repEvents, refusedAttempts: [] } });
}

test('a rep on the boundary of a split belongs to the earlier one', () => {
  expect(createReport('challenge', [1000, 15_000, 15_001, 60_000]).splits).toEqual([2, 1, 0, 1]);
});

test('a free workout has no splits', () => {
  expect(createReport('free', [1000]).splits).toBeNull();
});

test('a rep’s tempo leaves out the rest before it', () => {
  expect(createReport('free', [1000, 20_000]).repDurationsMs).toEqual([900, 900]);
});

test('refusals are counted by reason, most frequent first', () => {
  const attempts = ['too-shallow', 'hips-low', 'hips-low'].map((reason) => ({ tMs: 0, reason }));

  expect(countRefusals(attempts)).toEqual([
    { reason: 'hips-low', count: 2 },
    { reason: 'too-shallow', count: 1 },
  ]);
});

test.each([
  ['2 attempts didn’t count: hips low', { refusalCounts: [{ reason: 'hips-low', count: 2 }] }],
  ['5 in the first 15 seconds and 1 in the last', { splits: [5, 0, 0, 1] }],
  ['15° shallower', { depthAngles: [70, 70, 70, 85, 85, 85] }],
  ['slowed from 1.0 s to 2.0 s', { repDurationsMs: [1000, 1000, 1000, 2000, 2000, 2000] }],
  ['go for 7 next time', {}],
])('the tip says "%s"', (expectedText, figures) => {
  const report = { ...createReport('free', [1000, 2000, 3000, 4000, 5000, 6000]), ...figures };

  expect(selectFormTip(report)).toContain(expectedText);
});

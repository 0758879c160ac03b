import { sessionDetailSchema, sessionSchema } from '@/domain/session';

import { createSampleHistory } from '../sampleHistory';

const NOW = '2025-06-03T12:30:00.000Z';
const records = createSampleHistory({
  sessionCount: 500,
  profileId: 'local',
  nowMs: Date.parse(NOW),
  seed: 7,
});

test('creates the requested number of distinct sessions', () => {
  expect(new Set(records.map(({ session }) => session.id)).size).toBe(500);
});

test('every record is valid and has one event for each rep', () => {
  for (const { session, detail } of records) {
    expect(sessionDetailSchema.parse(detail).repEvents).toHaveLength(
      sessionSchema.parse(session).reps,
    );
  }
});

test('sessions are in the past and never overlap', () => {
  const times = [...records.flatMap(({ session }) => [session.startedAt, session.endedAt]), NOW];
  expect(times).toEqual(times.toSorted());
});

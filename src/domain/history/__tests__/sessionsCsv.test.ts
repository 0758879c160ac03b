import { execFileSync } from 'node:child_process';

import { parse } from 'papaparse';

import { createRecordAt } from '../../../../test/support/historyRecords';
import { formatSessionsCsv } from '../sessionsCsv';

function exportRow(overrides) {
  const { session } = createRecordAt('2025-06-03T12:00Z', overrides);
  return parse(formatSessionsCsv([session]), { header: true }).data[0];
}

test('the export has a header and one row for each session', () => {
  const first = createRecordAt('2025-06-01T23:00Z', { localDate: '2025-06-02' }).session;
  const second = createRecordAt('2025-06-03T11:00Z', {
    localDate: '2025-06-03',
    mode: 'challenge',
    reps: 35,
    side: 'mixed',
    syncState: 'synced',
  }).session;

  expect(formatSessionsCsv([first, second]).split('\r\n')).toEqual([
    'id,started_at_utc,ended_at_utc,local_date,mode,variant,reps,duration_seconds,seconds_per_rep,side,sync_state',
    `${first.id},2025-06-01T23:00:00.000Z,2025-06-01T23:01:00.000Z,2025-06-02,free,standard,10,60,6,left,local`,
    `${second.id},2025-06-03T11:00:00.000Z,2025-06-03T11:01:00.000Z,2025-06-03,challenge,standard,35,60,1.714,mixed,synced`,
  ]);
});

test('a knee session is labelled', () => {
  expect(exportRow({ variant: 'knee' }).variant).toBe('knee');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the cell %s cannot run as a formula', (text) => {
  expect(exportRow({ id: text }).id).toBe(`'${text}`);
});

test('a Spanish locale writes 2 reps in 3 s as 1.5, in a row as wide as the header', () => {
  const { session } = createRecordAt('2025-06-03T12:00Z', { reps: 2, durationMs: 3000 });
  // The default locale is fixed when a process starts.
  const script = `
    require('moment').locale('es');
    const { formatSessionsCsv } = require(${JSON.stringify(require.resolve('../sessionsCsv'))});
    const csv = formatSessionsCsv([${JSON.stringify(session)}]);
    JSON.stringify({ csv, localizedNumber: (1.5).toLocaleString() })`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, LC_ALL: 'es_ES.UTF-8' },
    encoding: 'utf8',
  });

  const { csv, localizedNumber } = JSON.parse(output);
  const [header, row] = parse(csv).data;
  expect(localizedNumber).toBe('1,5');
  expect(row[header.indexOf('seconds_per_rep')]).toBe('1.5');
  expect(row).toHaveLength(header.length);
});

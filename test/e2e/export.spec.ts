import { text } from 'node:stream/consumers';

import { parse } from 'papaparse';

import { createRecordAt } from '../support/historyRecords';
import { expect, test } from './support/app';
import { openWithHistory } from './support/history';

test('Export CSV downloads the sessions of the active profile only', async ({ app, page }) => {
  await openWithHistory(app, '/profile', [
    createRecordAt('2025-06-02T09:00', { reps: 10, variant: 'knee' }),
    createRecordAt('2025-06-03T09:00', { profileId: 'signed-out-account' }),
    createRecordAt('2025-06-04T09:00', { reps: 25, mode: 'challenge' }),
  ]);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton('Export CSV'),
  ]);

  const csv = await text(await download.createReadStream());
  expect(download.suggestedFilename()).toBe('upcount-sessions-2025-06-04.csv');
  expect(parse(csv, { header: true }).data).toMatchObject([
    { local_date: '2025-06-02', mode: 'free', variant: 'knee', reps: '10' },
    { local_date: '2025-06-04', mode: 'challenge', variant: 'standard', reps: '25' },
  ]);
});

import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { createStubBackend } from '../../../../test/support/stubBackend';
import { createLeaderboardQueries } from '../leaderboardQueries';

const FETCH_TIME = '2026-06-03T23:00:00Z';
const ROWS = [{ rank: 1, displayName: 'sample_01', value: 40, isMe: false }];

let storage;

function createQueriesAt(time) {
  const { backend, accountBackend } = createStubBackend();
  accountBackend.getLeaderboard.mockResolvedValue({ rows: ROWS, ownRow: null });
  return createLeaderboardQueries({
    backend,
    storage,
    clock: { getWallTimeMs: () => Date.parse(time) },
  });
}

function fetchDayBoard() {
  const { queryClient, getBoardQuery } = createQueriesAt(FETCH_TIME);
  return queryClient.fetchQuery(getBoardQuery('first', 'day'));
}

beforeEach(() => {
  storage = createMemoryStorage();
});

test('a fetched board is available after a restart, with its time', async () => {
  await fetchDayBoard();

  const cachedBoard = createQueriesAt('2026-06-03T23:59:00Z')
    .getBoardQuery('first', 'day')
    .initialData();

  expect(cachedBoard).toMatchObject({ rows: ROWS, fetchedAtMs: Date.parse(FETCH_TIME) });
});

test.each([
  ['user', 'second', 'day', FETCH_TIME],
  ['board', 'first', 'week', FETCH_TIME],
  ['period', 'first', 'day', '2026-06-04T00:00:00Z'],
])('a cached board is not shown for another %s', async (_description, accountId, board, time) => {
  await fetchDayBoard();

  expect(createQueriesAt(time).getBoardQuery(accountId, board).initialData()).toBeUndefined();
});

test('a response that arrives after the boards are cleared is not cached', async () => {
  const { queryClient, getBoardQuery, clearBoards } = createQueriesAt(FETCH_TIME);
  void queryClient.prefetchQuery(getBoardQuery('first', 'day'));

  clearBoards('first');
  await new Promise(setImmediate);

  expect(storage.getAllKeys()).toEqual([]);
});

test('a board loads when storage is full', async () => {
  storage.isFull = true;

  expect((await fetchDayBoard()).rows).toEqual(ROWS);
});

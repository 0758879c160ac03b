import { clearDatabase } from './support/database';
import { runTransaction } from '../../functions/src/transactions';

beforeEach(clearDatabase);

test('a transaction that was closed during a read runs again', async () => {
  const update = jest
    .fn()
    .mockRejectedValueOnce(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'))
    .mockResolvedValue('committed');

  await expect(runTransaction(update)).resolves.toBe('committed');
});

test('any other error is thrown without a retry', async () => {
  const update = jest.fn().mockRejectedValue(new Error('Nickname taken'));

  await expect(runTransaction(update)).rejects.toThrow('Nickname taken');
  expect(update).toHaveBeenCalledTimes(1);
});

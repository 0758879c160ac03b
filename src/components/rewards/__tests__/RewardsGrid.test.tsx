import { screen } from '@testing-library/react-native';

import { createRecordAt } from '../../../../test/support/historyRecords';
import { renderWithHistory } from '../../../../test/support/renderWithHistory';
import { RewardsGrid } from '../RewardsGrid';

beforeEach(() => {
  jest.useFakeTimers();
  renderWithHistory(<RewardsGrid />, [createRecordAt('2025-06-03T12:00', { reps: 120 })]);
});

test('shows all ten rewards', () => {
  expect(screen.getAllByLabelText(/^(Locked|Unlocked): /)).toHaveLength(10);
  expect(screen.getByText('2 of 10 unlocked')).toBeOnTheScreen();
});

test('an unlocked reward shows when it was earned', () => {
  expect(screen.getByLabelText(/^Unlocked: 100 reps/)).toHaveTextContent(/Yesterday/);
});

test('a locked reward shows its progress', () => {
  expect(screen.getByLabelText(/^Locked: 1,000 reps/)).toHaveTextContent(/120 \/ 1,000/);
});

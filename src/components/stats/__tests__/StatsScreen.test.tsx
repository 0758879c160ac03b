import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createRecordAt } from '../../../../test/support/historyRecords';
import { renderWithHistory } from '../../../../test/support/renderWithHistory';
import { StatsScreen } from '../StatsScreen';

const RECORDS = [
  createRecordAt('2025-06-03T12:00', { mode: 'challenge', reps: 25 }),
  createRecordAt('2025-06-04T12:00', { reps: 12 }),
];

function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function deleteNewestSession() {
  performAccessibilityAction(screen.getAllByTestId('session-row')[0], 'delete');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Delete' }));
}

beforeEach(() => jest.useFakeTimers());

test('a screen reader can delete a session without swiping', async () => {
  renderWithHistory(<StatsScreen />, RECORDS);
  await deleteNewestSession();
  expect(screen.getByLabelText('All-time reps: 25')).toBeOnTheScreen();
});

test('a failed delete shows an error and keeps the session', async () => {
  const { storage } = renderWithHistory(<StatsScreen />, RECORDS);
  jest.spyOn(storage, 'remove').mockImplementation(() => {
    throw new Error('I/O error');
  });

  await deleteNewestSession();

  expect(screen.getByText('Couldn’t delete the session')).toBeOnTheScreen();
  expect(screen.getAllByTestId('session-row')).toHaveLength(2);
});

test.each([
  ['decrement', 'Yesterday: 25 reps'],
  ['increment', 'Today: 12 reps'],
])('the screen reader action %s on the newest bar selects "%s"', (actionName, expectedText) => {
  renderWithHistory(<StatsScreen />, RECORDS);
  const chart = screen.getByRole('adjustable', { name: 'Reps by day' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  performAccessibilityAction(chart, actionName);

  expect(chart).toHaveAccessibilityValue({ text: expectedText });
});

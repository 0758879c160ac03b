import { act, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createRecordAt } from '../../../../test/support/historyRecords';
import { renderWithHistory } from '../../../../test/support/renderWithHistory';
import { SessionAchievements } from '../SessionAchievements';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const PREVIOUS_BEST = createRecordAt('2025-06-01T12:00', { mode: 'challenge', reps: 30 });

function renderChallenge(reps) {
  const record = createRecordAt('2025-06-04T17:00', { mode: 'challenge', reps });
  return {
    record,
    ...renderWithHistory(<SessionAchievements session={record.session} />, [PREVIOUS_BEST]),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

test('shows the personal best and only the newly unlocked reward', () => {
  renderChallenge(40);
  expect(screen.getByText('New personal best')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Reward unlocked/)).toHaveTextContent(/40 in a minute/);
});

test('a tie with the best shows no badge and no confetti', () => {
  renderChallenge(30);
  expect(screen.root).toBeEmptyElement();
});

test('saving the session neither changes the achievements nor remounts the confetti', () => {
  const { record, sessionRepository } = renderChallenge(40);
  const confetti = screen.getByTestId('confetti', { includeHiddenElements: true });

  act(() => sessionRepository.saveRecords([record]));

  expect(screen.getByText('New personal best')).toBeOnTheScreen();
  expect(screen.getByText('40 in a minute')).toBeOnTheScreen();
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBe(confetti);
});

test('reduced motion shows the achievements without confetti', () => {
  useReducedMotion.mockReturnValue(true);
  renderChallenge(40);
  expect(screen.getByText('New personal best')).toBeOnTheScreen();
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});

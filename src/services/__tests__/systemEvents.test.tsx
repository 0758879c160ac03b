import { AppState } from 'react-native';

import { systemEvents } from '../systemEvents';

test.each([
  { appState: 'background', expectedCallCount: 1 },
  { appState: 'inactive', expectedCallCount: 0 },
])(
  '$appState calls a background listener $expectedCallCount times',
  ({ appState, expectedCallCount }) => {
    const listener = jest.fn();
    systemEvents.onBackground(listener);

    const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    emitChange(appState);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);

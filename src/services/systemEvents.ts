import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { SystemEvents } from './deviceServices';

function subscribeToAppState(expectedState: 'active' | 'background', listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

export const systemEvents: SystemEvents = {
  onForeground: (listener) => subscribeToAppState('active', listener),
  onBackground: (listener) => subscribeToAppState('background', listener),
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};

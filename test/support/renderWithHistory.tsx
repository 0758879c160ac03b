import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DialogOutlet } from '@/components/ui/DialogOutlet';
import type { SessionRecord } from '@/domain/session';
import { AppContext } from '@/state/appContext';
import { createDialogStore } from '@/state/dialogStore';

import { createHistoryHarness } from './historyHarness';

/** Renders `element` at 18:00 on 4 June 2025, with `records` saved. It needs Jest's fake timers. */
export function renderWithHistory(element: ReactElement, records: SessionRecord[]) {
  const { storage, sessionRepository, store } = createHistoryHarness('2025-06-04T18:00');
  sessionRepository.saveRecords(records);
  const services = { shareFile: jest.fn(), feedback: { vibrate: jest.fn() } };
  const stores = { history: store, dialog: createDialogStore() };

  render(
    <AppContext value={{ services, sessionRepository, stores }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <GestureHandlerRootView>
          {element}
          <DialogOutlet />
        </GestureHandlerRootView>
      </SafeAreaInsetsContext>
    </AppContext>,
  );
  return { storage, sessionRepository, services };
}

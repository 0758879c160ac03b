import { fireEvent, screen } from '@testing-library/react-native';

import { createRecordAt } from '../../../../test/support/historyRecords';
import { renderWithHistory } from '../../../../test/support/renderWithHistory';
import { ExportCsvRow } from '../ExportCsvRow';

beforeEach(() => jest.useFakeTimers());

test('an empty history shows a message and shares no file', () => {
  const { services } = renderWithHistory(<ExportCsvRow />, []);

  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  expect(services.shareFile).not.toHaveBeenCalled();
});

test('a failed share shows an error and enables a retry', async () => {
  const { services } = renderWithHistory(<ExportCsvRow />, [createRecordAt('2025-06-03T12:00')]);
  services.shareFile.mockRejectedValue(new Error('No space left on device'));

  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

  expect(await screen.findByText('Couldn’t export your sessions')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
});

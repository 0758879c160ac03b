import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';

import { formatCount } from '@/domain/format';
import { formatSessionsCsv } from '@/domain/history/sessionsCsv';
import { useAppStore, useServices } from '@/state/appContext';

import { ButtonListRow } from '../ui/ListRow';

/** A row of a `ListCard` that shares the active profile's sessions as a CSV file. */
export function ExportCsvRow() {
  const services = useServices();
  const sessions = useAppStore('history', (state) => state.sessions);
  const today = useAppStore('history', (state) => state.today);
  const showAlert = useAppStore('dialog', (state) => state.showAlert);
  const [isExporting, setIsExporting] = useState(false);

  async function exportSessions() {
    if (sessions.length === 0) {
      showAlert({
        title: 'Nothing to export yet',
        message: 'Save a set first, then export it here.',
      });
      return;
    }
    setIsExporting(true);
    try {
      await services.shareFile({
        name: `upcount-sessions-${today}.csv`,
        mimeType: 'text/csv',
        content: formatSessionsCsv(sessions),
      });
    } catch {
      showAlert({
        title: 'Couldn’t export your sessions',
        message: 'The file couldn’t be saved or shared. Check your free storage and try again.',
      });
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <ButtonListRow
      icon={FileSpreadsheet}
      title="Export CSV"
      subtitle={
        sessions.length === 0
          ? 'Your sessions as a spreadsheet'
          : `${formatCount(sessions.length, 'session')} as a spreadsheet`
      }
      isLoading={isExporting}
      onPress={exportSessions}
    />
  );
}

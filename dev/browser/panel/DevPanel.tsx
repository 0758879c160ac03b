import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { AppContextValue } from '@/state/createStores';

import { CameraControls } from './CameraControls';
import { DeviceControls } from './DeviceControls';
import { createSampleHistory } from '../../history/sampleHistory';
import './panel.css';

const SAMPLE_SESSION_COUNT = 150;

/** Mounts the panel in its own React root, outside the app's screens. */
export function mountDevPanel(app: AppContextValue): void {
  createRoot(document.body.appendChild(document.createElement('aside'))).render(
    <DevPanel app={app} />,
  );
}

function DevPanel({ app }: { app: AppContextValue }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details id="dev-panel" onToggle={({ currentTarget }) => setIsOpen(currentTarget.open)}>
      <summary>{isOpen ? 'Close' : 'Dev'}</summary>
      {isOpen && (
        <>
          <CameraControls />
          <DeviceControls />
          <button onClick={() => loadSampleHistory(app)}>Load sample history</button>
          <button onClick={resetApp}>Reset to a fresh install</button>
        </>
      )}
    </details>
  );
}

function loadSampleHistory({ services, stores, sessionRepository }: AppContextValue): void {
  if (stores.history.getState().sessions.length >= SAMPLE_SESSION_COUNT) {
    alert('This profile already has a full history.');
    return;
  }
  sessionRepository.saveRecords(
    createSampleHistory({
      sessionCount: SAMPLE_SESSION_COUNT,
      profileId: stores.profile.getState().profile.id,
      nowMs: services.clock.getWallTimeMs(),
      seed: Date.now(),
    }),
  );
}

function resetApp(): void {
  if (!confirm('Erase everything that Upcount has stored in this browser?')) return;
  localStorage.clear();
  location.assign('/');
}

import { useStore } from 'zustand';

import { devSettings } from '../devSettings';
import { SettingSelect } from './SettingSelect';

const SOURCES = [
  ['auto', 'Webcam, if any'],
  ['athlete', 'Drawn athlete'],
  ['webcam', 'Webcam'],
  ['file', 'Video file'],
] as const;
const ACTIVITIES = [
  ['push-ups', 'Does push-ups'],
  ['standing', 'Stands up'],
  ['away', 'Leaves the view'],
] as const;
const FORMS = [
  ['good', 'Good'],
  ['shallow', 'Shallow'],
  ['no-lockout', 'No lockout'],
  ['sagging', 'Sagging'],
  ['piked', 'Piked'],
  ['on-knees', 'On the knees'],
] as const;
const PACES = [15, 20, 30, 45, 60, 90].map((pace) => [pace, `${pace} a minute`] as const);

export function CameraControls() {
  const source = useStore(devSettings, (settings) => settings.source);
  return (
    <>
      <SettingSelect name="source" label="Camera" options={SOURCES} />
      {source === 'file' && (
        <input
          type="file"
          accept="video/*"
          aria-label="Video file"
          onChange={({ target }) => devSettings.setState({ videoFile: target.files?.[0] ?? null })}
        />
      )}
      <SettingSelect name="activity" label="Athlete" options={ACTIVITIES} />
      <SettingSelect name="form" label="Form" options={FORMS} />
      <SettingSelect name="repsPerMinute" label="Pace" options={PACES} />
    </>
  );
}

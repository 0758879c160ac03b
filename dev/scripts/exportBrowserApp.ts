import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { copyWasmFiles } from './copyWasmFiles';

copyWasmFiles();
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
  cwd: path.dirname(__dirname),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});

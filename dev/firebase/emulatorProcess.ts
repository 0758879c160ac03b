import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { PROJECT_DIRECTORY } from './emulatorProject';
import { EMULATOR_SETTINGS } from './environment';

export const EMULATOR_LOG_FILE = path.join(PROJECT_DIRECTORY, 'emulators.log');

const POLL_INTERVAL_MS = 200;
const READY_MESSAGE = 'All emulators ready';
const FUNCTIONS_FAILURE_MESSAGE = 'Failed to load function definition';

/** Keeps the CLI off the network, where it would stall for minutes on an offline machine. */
const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

/** Resolves, once the emulators accept requests, to a function that stops them. */
export async function startEmulatorProcess({ keepsData }: { keepsData: boolean }) {
  const commandArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${EMULATOR_SETTINGS.projectId}`,
    ...(keepsData ? ['--import=data', '--export-on-exit'] : []),
  ];
  const logFile = await open(EMULATOR_LOG_FILE, 'w');
  const cli = spawn('firebase', commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...CLI_ENVIRONMENT },
    stdio: ['ignore', logFile.fd, logFile.fd],
    // Out of the terminal's process group: on a second signal the CLI exits and leaves Java running.
    detached: true,
  });
  const exit = once(cli, 'exit');
  await logFile.close();

  async function stopEmulators(): Promise<void> {
    cli.kill('SIGINT');
    await exit;
  }

  for (;;) {
    const hasExited = cli.exitCode !== null || cli.signalCode !== null;
    const log = await readFile(EMULATOR_LOG_FILE, 'utf8');
    const isReady = log.includes(READY_MESSAGE);
    if (hasExited || (isReady && log.includes(FUNCTIONS_FAILURE_MESSAGE))) {
      await stopEmulators();
      throw new Error(`The Firebase emulators failed to start:\n${log}`);
    }
    if (isReady) return stopEmulators;
    await delay(POLL_INTERVAL_MS);
  }
}

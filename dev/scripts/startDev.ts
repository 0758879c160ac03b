/** Starts the local back end and the app: in a browser, or with `--phone` for a development build. */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { copyWasmFiles } from './copyWasmFiles';
import { createShutdownSignal, formatError, runCommand, runMain } from './processLifecycle';
import { EMULATOR_LOG_FILE } from '../firebase/emulatorProcess';
import { INBOX_URL, LOOPBACK_HOST, PORTS } from '../firebase/environment';
import { startLocalBackend, type StopService } from '../firebase/localBackend';
import { seedSampleAthletes } from '../firebase/sampleAthletes';

const TARGETS = {
  browser: { backendHost: LOOPBACK_HOST, expoArguments: ['dev', '--web', '--localhost'] },
  phone: {
    backendHost: '0.0.0.0',
    expoArguments: ['dev/phone', '--dev-client', '--scheme', 'upcount'],
  },
};

/** Resolves to `undefined` if the back end cannot start. The app is then served without it. */
async function tryStartBackend(host: string): Promise<StopService | undefined> {
  console.log('Starting the Firebase emulators and the mail inbox…');
  try {
    return await startLocalBackend({ host, keepsData: true });
  } catch (error) {
    console.warn(`\n${formatError(error)}`);
    console.warn('The app will run for a guest, without sign-in or leaderboards.\n');
    return undefined;
  }
}

function printAddresses(host: string): void {
  console.log(`
  Mail inbox  ${INBOX_URL}  (sign in with any address; its code arrives here)
  Auth        ${host}:${PORTS.auth}
  Firestore   ${host}:${PORTS.firestore}
  Functions   ${host}:${PORTS.functions}
  Log         ${path.relative('.', EMULATOR_LOG_FILE)}
`);
}

void runMain(async () => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const { backendHost, expoArguments } = values.phone ? TARGETS.phone : TARGETS.browser;
  const shutdownSignal = createShutdownSignal();
  if (!values.phone) copyWasmFiles();

  const stopBackend = await tryStartBackend(backendHost);
  try {
    if (stopBackend && !shutdownSignal.aborted) {
      await seedSampleAthletes();
      printAddresses(backendHost);
    }
    const expoCli = require.resolve('expo/bin/cli');
    return await runCommand(process.execPath, [expoCli, 'start', ...expoArguments], {
      shutdownSignal,
    });
  } finally {
    if (stopBackend) {
      console.log('Saving the emulators’ data and stopping…');
      await stopBackend();
    }
  }
});

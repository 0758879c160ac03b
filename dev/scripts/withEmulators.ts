/** Runs a shell command against an empty local back end: `tsx withEmulators.ts "COMMAND"`. */
import { createShutdownSignal, runCommand, runMain } from './processLifecycle';
import { startLocalBackend } from '../firebase/localBackend';

void runMain(async () => {
  const command = process.argv.slice(2).join(' ');
  if (!command) throw new Error('Usage: npm run emulators:exec -- "COMMAND"');

  const shutdownSignal = createShutdownSignal();
  console.log('Starting the Firebase emulators and the mail inbox…');
  const stopBackend = await startLocalBackend();
  try {
    return await runCommand(command, [], { shell: true, shutdownSignal });
  } finally {
    await stopBackend();
  }
});

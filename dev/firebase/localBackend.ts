import { startEmulatorProcess } from './emulatorProcess';
import { createFunctionsBundler, writeEmulatorProject } from './emulatorProject';
import { LOOPBACK_HOST, PORTS } from './environment';
import { assertPortsFree, assertToolsInstalled } from './prerequisites';

interface LocalBackendOptions {
  /** The interface that the emulators listen on. The mail inbox always stays on loopback. */
  host?: string;
  /** Loads the data of the previous run, and saves it on stop. */
  keepsData?: boolean;
}

export type StopService = () => Promise<void>;

async function startMailInbox(): Promise<StopService> {
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: PORTS.smtp,
    webIp: LOOPBACK_HOST,
    web: PORTS.inbox,
    silent: true,
  });
  await inbox.start();
  return () => inbox.stop();
}

/** Starts the Auth, Firestore and Functions emulators and the mail inbox. */
export async function startLocalBackend({
  host = LOOPBACK_HOST,
  keepsData = false,
}: LocalBackendOptions = {}): Promise<StopService> {
  assertToolsInstalled();
  await assertPortsFree(host, PORTS);
  await writeEmulatorProject(host);

  const bundler = await createFunctionsBundler();
  const stopCallbacks: StopService[] = [() => bundler.dispose()];
  async function stopBackend(): Promise<void> {
    await Promise.all(stopCallbacks.map((stop) => stop()));
  }

  try {
    await bundler.rebuild();
    await bundler.watch();
    stopCallbacks.push(await startMailInbox());
    stopCallbacks.push(await startEmulatorProcess({ keepsData }));
    return stopBackend;
  } catch (error) {
    await stopBackend();
    throw error;
  }
}

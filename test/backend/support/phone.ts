import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';

import { createAuthPersistence } from '@/services/backend/authPersistence';

import { createEmulatorBackend } from '../../../dev/firebase/emulatorBackend';
import { readLatestCode } from '../../../dev/firebase/inbox';
import { clearSendLimits } from '../../../dev/firebase/serverAccess';
import { createAccountHarness } from '../../support/accountHarness';
import { createMemoryStorage } from '../../support/memoryStorage';

const runningPhones = new Set<Phone>();

export type Phone = ReturnType<typeof startPhone>;

/** The app's stores on the real Firebase client, which reaches the emulators over HTTP. */
export function startPhone({ storage = createMemoryStorage(), appName = randomUUID() } = {}) {
  const backend = createEmulatorBackend({ appName, persistence: createAuthPersistence(storage) });
  const phone = Object.assign(createAccountHarness(backend, storage), { appName, backend });
  runningPhones.add(phone);
  return phone;
}

async function stopPhone(phone: Phone) {
  runningPhones.delete(phone);
  phone.account.dispose();
  await Promise.all(
    getApps()
      .filter((app) => app.name === phone.appName)
      .map(deleteApp),
  );
}

export async function restartPhone(phone: Phone) {
  await stopPhone(phone);
  return startPhone(phone);
}

export async function stopAllPhones() {
  await Promise.all([...runningPhones].map(stopPhone));
}

export async function signIn(phone: Phone, email: string) {
  await clearSendLimits();
  await phone.account.requestCode(email);
  await phone.account.signIn(email, await readLatestCode(email));
  return phone;
}

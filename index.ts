import { createAuthPersistence } from '@/services/backend/authPersistence';
import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import { initializeFirebase, readFirebaseSettings } from '@/services/backend/firebaseClients';
import { createPhoneServices } from '@/services/phone/phoneServices';
import { startApp } from '@/startApp';

const services = createPhoneServices();
const backend = createFirebaseBackend(() =>
  initializeFirebase(readFirebaseSettings(), createAuthPersistence(services.storage)),
);

startApp({ ...services, backend });

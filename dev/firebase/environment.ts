/** The local back end's addresses. The launcher, the dev entries and the tests all read these. */

export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 1025, inbox: 1080 };

/** Firebase's tools never contact a real project whose id starts with "demo-". */
export const EMULATOR_SETTINGS = { projectId: 'demo-upcount', apiKey: 'emulator-api-key' };

export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;

export const FUNCTION_PARAMETERS = { MAIL_FROM: 'Upcount <no-reply@upcount.test>' };

export const FUNCTION_SECRETS = {
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  CODE_SECRET: 'local-development-only',
};

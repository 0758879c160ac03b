import { defineSecret, defineString } from 'firebase-functions/params';

/** Bounds the bill. Each instance serves 80 requests at once. */
export const MAX_INSTANCES = 10;

export const smtpUrl = defineSecret('SMTP_URL');
export const codeSecret = defineSecret('CODE_SECRET');
export const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender of sign-in codes, such as "Upcount <no-reply@example.com>"',
});

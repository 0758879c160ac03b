import { createTransport } from 'nodemailer';

import { CODE_LIFETIME_MINUTES } from '@/domain/account/signInCode';

import { mailFrom, smtpUrl } from '../settings';

/** Below the phone's request timeout, so that the athlete is told that the e-mail failed. */
const SMTP_TIMEOUT_MS = 10_000;

const INSTRUCTION = 'Enter this code in Upcount to sign in:';
const EXPIRY_NOTE = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const SAFETY_NOTE = 'If you didn’t ask for it, ignore this e-mail. Never share the code.';

function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:32px 16px;background:#F6F7F5;color:#0F1512;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <div style="max-width:400px;margin:0 auto;padding:32px;background:#FFFFFF;border-radius:24px">
      <p style="margin:0 0 24px;font-size:22px;font-weight:800;color:#15803D">Upcount</p>
      <p style="margin:0 0 16px;font-size:16px">${INSTRUCTION}</p>
      <p style="margin:0 0 16px;padding:20px;background:#EAFAF0;border-radius:16px;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0 0 24px;font-size:16px">${EXPIRY_NOTE}</p>
      <p style="margin:0;font-size:13px;color:#646D66">${SAFETY_NOTE}</p>
    </div>
  </body>
</html>`;
}

export async function sendCodeEmail(email: string, code: string): Promise<void> {
  const url = smtpUrl.value();
  const transport = createTransport({
    url,
    // Credentials never travel in clear text. A relay that takes none still gets STARTTLS if offered.
    requireTLS: url.includes('@'),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mailFrom.value(),
    to: { name: '', address: email },
    subject: `${code} is your Upcount sign-in code`,
    text: [INSTRUCTION, code, EXPIRY_NOTE, SAFETY_NOTE].join('\n\n'),
    html: renderHtml(code),
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}

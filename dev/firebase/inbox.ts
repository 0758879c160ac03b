import { INBOX_URL } from './environment';

interface DeliveredEmail {
  from: { address: string; name: string }[];
  to: { address: string }[];
  time: string;
  subject: string;
  text: string;
  html: string;
}

/** Oldest first. */
export async function listEmails(address: string): Promise<DeliveredEmail[]> {
  const response = await fetch(`${INBOX_URL}/api/email`);
  const emails: DeliveredEmail[] = await response.json();
  return emails
    .filter((email) => email.to.some((recipient) => recipient.address === address))
    .sort((first, second) => first.time.localeCompare(second.time));
}

export async function readLatestCode(address: string): Promise<string> {
  const code = (await listEmails(address)).at(-1)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code was delivered to ${address}`);
  return code;
}

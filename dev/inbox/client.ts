import { SIGN_IN_CODE_LENGTH } from '@shelfroute/core/callables/auth';

export interface InboxMessage {
  /** Increases with each received message. */
  id: number;
  /** Lower-case envelope recipients. */
  to: string[];
  subject: string;
  text: string;
  received_at: number;
}

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the messages to `email`, newest first. */
export async function fetchMessages(inboxUrl: string, email: string): Promise<InboxMessage[]> {
  const response = await fetch(`${inboxUrl}/messages?to=${encodeURIComponent(email.trim())}`);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return (await response.json()) as InboxMessage[];
}

/** Returns the newest code sent to `email`. The inbox has it once `requestCode` has resolved. */
export async function fetchSignInCode(inboxUrl: string, email: string): Promise<string> {
  const messages = await fetchMessages(inboxUrl, email);
  const [code] = messages.flatMap(({ text }) => text.match(SIGN_IN_CODE_PATTERN) ?? []);
  if (!code) throw new Error(`The inbox at ${inboxUrl} has no sign-in code for ${email}`);
  return code;
}

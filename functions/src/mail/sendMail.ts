import { AppError } from '@shelfroute/core/errors';
import type { Locale } from '@shelfroute/core/records/fields';
import type { User } from '@shelfroute/core/records/user';
import * as logger from 'firebase-functions/logger';

import { getSettings } from '../shared/settings';
import en from './locales/en.json';
import ru from './locales/ru.json';

/** Below the clients' request timeout, so that they receive `email_not_sent` instead. */
const SMTP_TIMEOUT_MS = 10_000;

const MESSAGES_BY_LOCALE: Record<Locale, typeof en> = { en, ru };

function interpolate(template: string, values: Record<string, string>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => values[name] ?? '');
}

/** Sends a plain-text message in the language of `recipient`, or throws `email_not_sent`. */
export async function sendMail(
  recipient: User,
  messageName: keyof typeof en,
  values: Record<string, string>,
): Promise<void> {
  const { SMTP_URL, MAIL_FROM } = getSettings();
  const { subject, text } = MESSAGES_BY_LOCALE[recipient.locale][messageName];
  // Loaded on demand to keep it out of the cold start of functions that send no mail.
  const { createTransport } = await import('nodemailer');
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  try {
    await createTransport(url.href).sendMail({
      from: MAIL_FROM,
      to: recipient.email,
      subject: interpolate(subject, values),
      text: interpolate(text, values),
    });
  } catch (error) {
    logger.error(`SMTP delivery of ${messageName} to user ${recipient.id} failed`, error);
    throw new AppError('email_not_sent', `SMTP delivery of ${messageName} failed`);
  }
}

import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import { AppError } from '@shelfroute/core/errors';
import { idSchema } from '@shelfroute/core/records/fields';

import { fetchRecord, getReference } from '../../shared/collections';
import { checkRateLimit, consumeRateLimit } from '../../shared/rateLimit';
import type { ExchangeSession } from '../records';
import { changeIntegrationSettings, fetchIntegrationSettings } from '../settings';

/** Firebase Hosting removes every other cookie. */
export const COOKIE_NAME = '__session';

const SESSION_LIFETIME_MS = 6 * HOUR_MS;
const FAILED_SIGN_IN_LIMIT = { name: 'exchange sign-in', maxCount: 10, windowMs: 15 * MINUTE_MS };

export function createSecret(): string {
  return randomBytes(16).toString('hex');
}

/** A secret has 128 random bits, so a fast hash without salt cannot be reversed. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Whether `passwordHash` is current and the organisation exchanges with 1C. */
async function isAuthorised(orgId: string, passwordHash: string): Promise<boolean> {
  if (!idSchema.safeParse(orgId).success) return false;
  const [credentials, { transport }] = await Promise.all([
    fetchRecord('integrationCredentials', orgId),
    fetchIntegrationSettings(orgId),
  ]);
  const storedHash = credentials?.exchange_password_hash;
  if (transport !== 'one_c' || !storedHash) return false;
  return timingSafeEqual(Buffer.from(storedHash), Buffer.from(passwordHash));
}

/** Checks HTTP Basic credentials, whose user name is the organisation's id. Returns a cookie value. */
export async function startSession(authorization: string, clientIp: string): Promise<string> {
  const decoded = Buffer.from(authorization.replace(/^Basic /i, ''), 'base64').toString();
  const [orgId = '', password = ''] = decoded.split(':').map((part) => part.trim());
  // The key has the client's address, so that a stranger's failures cannot lock 1C out.
  const limitKey = `${orgId} ${clientIp}`;
  await checkRateLimit(FAILED_SIGN_IN_LIMIT, limitKey);
  const password_hash = hashSecret(password);
  if (!(await isAuthorised(orgId, password_hash))) {
    await consumeRateLimit(FAILED_SIGN_IN_LIMIT, limitKey);
    throw new AppError('unauthenticated', 'wrong user name or password, or the 1C exchange is off');
  }

  const cookieValue = createSecret();
  const id = hashSecret(cookieValue);
  await getReference('exchangeSessions', id).create({
    id,
    org_id: orgId,
    password_hash,
    batch_id: null,
    queried_at: null,
    expires_at: Date.now() + SESSION_LIFETIME_MS,
  });
  await changeIntegrationSettings(orgId, () => ({ last_sign_in_at: Date.now() }));
  return cookieValue;
}

export async function requireSession(cookieHeader: string): Promise<ExchangeSession> {
  const cookieValue = new RegExp(`${COOKIE_NAME}=(\\w+)`).exec(cookieHeader)?.[1];
  const session = cookieValue && (await fetchRecord('exchangeSessions', hashSecret(cookieValue)));
  const isCurrent = session && session.expires_at > Date.now();
  if (isCurrent && (await isAuthorised(session.org_id, session.password_hash))) return session;
  throw new AppError('unauthenticated', 'session is missing or has ended: send mode=checkauth');
}

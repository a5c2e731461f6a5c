import { MINUTE_MS } from '@shelfroute/core/days';
import { fetchMessages, fetchSignInCode } from '@shelfroute/dev/inbox/client';
import {
  callAs,
  createTestOrganisation,
  INBOX_URL,
  saveRecords,
} from '@shelfroute/dev/testing/functionHarness';
import { getAuth } from 'firebase-admin/auth';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { requireRecord } from '../shared/collections';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

let worker;

beforeEach(async () => {
  ({ worker } = await createTestOrganisation());
});

afterEach(() => vi.useRealTimers());

async function receiveCode() {
  await callAs(null, requestCode, { email: worker.email });
  return fetchSignInCode(INBOX_URL, worker.email);
}

async function requestCodes(codeCount, intervalMs) {
  for (let index = 0; index < codeCount; index += 1) {
    await callAs(null, requestCode, { email: worker.email });
    vi.setSystemTime(Date.now() + intervalMs);
  }
}

const submitCode = (code) => callAs(null, verifyCode, { email: worker.email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const getErrorCode = (promise) => promise.catch((error) => error.code);

test('sets the organisation and role as claims of the account', async () => {
  await submitCode(await receiveCode());

  const { customClaims } = await getAuth().getUser(worker.id);
  expect(customClaims).toEqual({ org_id: worker.org_id, role: 'worker' });
});

test('returns a custom token for the user that has no claims of its own', async () => {
  const { token } = await submitCode(await receiveCode());

  const { uid, claims } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
  expect({ uid, claims }).toEqual({ uid: worker.id, claims: undefined });
});

test('ignores case and spaces in the address', async () => {
  await callAs(null, requestCode, { email: ` ${worker.email.toUpperCase()} ` });

  expect(await fetchMessages(INBOX_URL, worker.email)).toHaveLength(1);
});

test("writes the message in the user's language", async () => {
  await saveRecords('users', { ...worker, locale: 'ru' });

  const code = await receiveCode();

  const [message] = await fetchMessages(INBOX_URL, worker.email);
  expect(message.subject).toBe(`${code} — ваш код для входа в Shelfroute`);
});

test('stores no code in clear text', async () => {
  const code = await receiveCode();

  expect(Object.values(await requireRecord('signInCodes', worker.id))).not.toContain(code);
});

test('refuses an address that was not invited', async () => {
  const request = callAs(null, requestCode, { email: 'stranger@example.com' });

  await expect(request).rejects.toMatchObject({ code: 'unknown_user' });
});

test('refuses the code of a user who was deactivated after it was sent', async () => {
  const code = await receiveCode();
  await saveRecords('users', { ...worker, active: false });

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'unknown_user' });
});

test('refuses a second request within the resend delay', async () => {
  await receiveCode();

  await expect(receiveCode()).rejects.toMatchObject({ code: 'rate_limited' });
});

test.each([
  ['an hour', 10, 1, { context: 'minutes', retry_after_min: 50 }],
  ['a day', 20, 30, { context: 'hours', retry_after_h: 14 }],
])('in %s, refuses a request after %i codes', async (_, codeCount, intervalMin, parameters) => {
  vi.setSystemTime(Date.now());
  await requestCodes(codeCount, intervalMin * MINUTE_MS);

  await expect(receiveCode()).rejects.toMatchObject({ code: 'rate_limited', parameters });
});

test('accepts a code only once', async () => {
  const code = await receiveCode();
  await submitCode(code);

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('refuses a code after 10 minutes', async () => {
  const code = await receiveCode();
  vi.setSystemTime(Date.now() + 10 * MINUTE_MS);

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('reports the remaining attempts after a wrong code', async () => {
  const code = await receiveCode();

  await expect(submitCode(getWrongCode(code))).rejects.toMatchObject({
    code: 'wrong_code',
    parameters: { remaining_attempt_count: 4 },
  });
});

test('allows 5 attempts when guesses arrive in parallel', async () => {
  const code = await receiveCode();

  const guesses = Array.from({ length: 8 }, () => getErrorCode(submitCode(getWrongCode(code))));

  const errorCodes = await Promise.all(guesses);
  expect(errorCodes.filter((errorCode) => errorCode === 'wrong_code')).toHaveLength(4);
  await expect(submitCode(code)).rejects.toMatchObject({ code: 'code_attempts_exceeded' });
});

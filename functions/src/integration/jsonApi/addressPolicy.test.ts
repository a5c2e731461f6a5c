import { expect, test } from 'vitest';

import { assertAddressesAllowed, isPublicHttpsAddress, parseApiUrl } from './addressPolicy';

// These are pure functions: no address below is resolved or connected to.

test.each(['93.184.216.34', '2606:2800:220:1::1'])('allows HTTPS to %s', (address) => {
  expect(isPublicHttpsAddress('https:', address)).toBe(true);
});

test('refuses HTTP to a public address', () => {
  expect(isPublicHttpsAddress('http:', '93.184.216.34')).toBe(false);
});

test.each([
  ...['127.0.0.1', '0.0.0.0', '10.0.0.1', '172.16.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1'],
  ...[
    '224.0.0.1',
    '::1',
    '::',
    'fe80::1',
    'fd00::1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ],
])('refuses %s', (address) => {
  expect(isPublicHttpsAddress('https:', address)).toBe(false);
});

test('refuses a host with one private address among public ones', () => {
  const url = new URL('https://crm.example.com');

  expect(() =>
    assertAddressesAllowed(url, ['93.184.216.34', '10.0.0.1'], isPublicHttpsAddress),
  ).toThrow('not a public HTTPS address');
});

test.each(['crm.example.com', 'ftp://crm.example.com', 'https://user:secret@crm.example.com'])(
  'refuses the URL %s',
  (text) => {
    expect(() => parseApiUrl(text)).toThrow('api_url');
  },
);

import { expect, test } from 'vitest';
import { loadConfig } from './config';

const DATABASE_URL = 'postgres://miqdar@localhost/miqdar';

test('listens on loopback and trusts no proxy by default', () => {
  expect(loadConfig({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    trustedProxies: [],
  });
});

test('treats an empty variable as unset', () => {
  expect(loadConfig({ DATABASE_URL, HOST: '', PORT: '' })).toEqual(loadConfig({ DATABASE_URL }));
});

test('splits TRUSTED_PROXIES at commas', () => {
  const config = loadConfig({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(config.trustedProxies).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/miqdar'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['WRITES_PER_MINUTE', '0'],
])('names %s when it is %s', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

test('omits the password from the error for an invalid DATABASE_URL', () => {
  expect(() => loadConfig({ DATABASE_URL: 'pg://miqdar:secret@localhost' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});

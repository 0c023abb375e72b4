import { expect, test } from 'vitest';
import { parseProcessSettings } from './processSettings';

const REQUIRED_ENV = {
  DATABASE_URL: 'postgres://localhost/medunitsa',
  AUTH_SECRET: 's'.repeat(32),
  SMS_URL: 'https://sms.example/send?to={phone}&msg={text}',
  SMS_SUCCESS: '^OK',
};

test('defaults to loopback with no trusted proxy', () => {
  expect(parseProcessSettings(REQUIRED_ENV)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    server: { trustedProxyCount: 0, dailySmsLimit: 2000 },
  });
});

test('reads the optional settings', () => {
  const env = {
    ...REQUIRED_ENV,
    HOST: '::1',
    PORT: '8080',
    TRUSTED_PROXY_COUNT: '2',
    SMS_DAILY_LIMIT: '50',
  };
  expect(parseProcessSettings(env)).toMatchObject({
    host: '::1',
    port: 8080,
    server: { trustedProxyCount: 2, dailySmsLimit: 50 },
  });
});

test('treats an empty HOST as unset', () => {
  expect(parseProcessSettings({ ...REQUIRED_ENV, HOST: '' }).host).toBe('127.0.0.1');
});

test('names every missing setting at once', () => {
  expect(() => parseProcessSettings({})).toThrow(
    /DATABASE_URL is required\s+AUTH_SECRET is required\s+SMS_URL is required\s+SMS_SUCCESS is required$/,
  );
});

const INVALID_SETTINGS = [
  ['DATABASE_URL', { DATABASE_URL: 'marker' }],
  ['AUTH_SECRET', { AUTH_SECRET: 'marker' }],
  ['PORT', { PORT: 'marker' }],
  ['TRUSTED_PROXY_COUNT', { TRUSTED_PROXY_COUNT: '-1' }],
  ['SMS_DAILY_LIMIT', { SMS_DAILY_LIMIT: '0' }],
  ['SMS_URL', { SMS_URL: 'marker?to={phone}&msg={text}' }],
  ['SMS_URL', { SMS_URL: 'https://user:marker@sms.example/?to={phone}&msg={text}' }],
  ['SMS_URL', { SMS_URL: 'https://sms.example/?key=marker&to={phone}' }],
  ['SMS_SUCCESS', { SMS_SUCCESS: '(marker' }],
  ['SMS_HEADERS', { SMS_HEADERS: 'Authorization: marker' }],
  [
    'SMS_HEADERS',
    { SMS_HEADERS: '{"Content-Type":"text/xml"}', SMS_BODY: '<marker>{text}</marker>' },
  ],
  ['SMS_BODY', { SMS_BODY: '{"marker":{text}}' }],
];

test.each(INVALID_SETTINGS)('names %s for %j', (name, env) => {
  expect(() => parseProcessSettings({ ...REQUIRED_ENV, ...env })).toThrow(`\n  ${name} `);
});

test.each(INVALID_SETTINGS)('does not quote the value of %s for %j', (_name, env) => {
  expect(() => parseProcessSettings({ ...REQUIRED_ENV, ...env })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('marker') }),
  );
});

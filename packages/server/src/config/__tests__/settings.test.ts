import { expect, test } from 'vitest';
import { readServerSettings } from '../settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://db.example.com/vaivem',
  SESSION_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Vaivém <no-reply@example.com>',
  PUBLIC_URL: 'https://api.example.com/',
};

test('optional settings have safe defaults', () => {
  expect(readServerSettings(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxyCount: 0,
    googleClientIds: [],
    operator: { timeZone: 'America/Sao_Paulo' },
  });
});

test.for(Object.keys(REQUIRED_SETTINGS))('a missing %s is named', name => {
  expect(() =>
    readServerSettings({ ...REQUIRED_SETTINGS, [name]: '' })
  ).toThrow(`${name} is required`);
});

test.for([
  ['DATABASE_URL', 'mysql://db/vaivem'],
  ['SESSION_SECRET', 'short'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['PUBLIC_URL', 'http://localhost.example.com'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['OPERATOR_TIME_ZONE', 'Brasilia'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused by name', ([name, value]) => {
  expect(() =>
    readServerSettings({ ...REQUIRED_SETTINGS, [name]: value })
  ).toThrow(`${name} must`);
});

test('PUBLIC_URL may use plain HTTP on loopback', () => {
  expect(
    readServerSettings({
      ...REQUIRED_SETTINGS,
      PUBLIC_URL: 'http://localhost:3000/',
    }).publicUrl
  ).toBe('http://localhost:3000');
});

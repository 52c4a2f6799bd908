import { expect, test } from 'vitest';
import { loadConfig } from './config';

const KEY = Buffer.alloc(32, 'key');
const ENVIRONMENT = {
  DATABASE_URL: 'mysql://reliefmark@127.0.0.1/reliefmark',
  PUBLIC_URL: 'https://relief.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Reliefmark <no-reply@relief.example>',
  JWT_SECRET: 's'.repeat(32),
  DATA_ENCRYPTION_KEY: KEY.toString('base64'),
  PLATFORM_ADMIN_EMAILS: ' Desk@Relief.example, desk2@relief.example,',
};

test('applies defaults to empty variables, and ignores the line ending of a secret file', () => {
  const environment = {
    ...ENVIRONMENT,
    PORT: '',
    DATA_ENCRYPTION_KEY: `${KEY.toString('base64')}\r\n`,
  };
  expect(loadConfig(environment)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: 'loopback',
    masterKey: KEY,
    platformAdminEmails: ['desk@relief.example', 'desk2@relief.example'],
  });
});

test('names every missing variable, so that no secret has a default', () => {
  expect(() => loadConfig({})).toThrow(new RegExp(Object.keys(ENVIRONMENT).join(': .+')));
});

test.each([
  ['DATABASE_URL', 'postgres://user:password@127.0.0.1/reliefmark'],
  ['DATABASE_URL', 'mysql://user:password@127.0.0.1'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'relief.example'],
  ['SMTP_URL', 'mail.example:25'],
  ['JWT_SECRET', 'short-secret'],
  ['DATA_ENCRYPTION_KEY', KEY.toString('hex')],
  ['PREVIOUS_DATA_ENCRYPTION_KEY', 'c2hvcnQ='],
  ['PLATFORM_ADMIN_EMAILS', 'desk@relief.example desk2@relief.example'],
  ['TRUST_PROXY', 'nginx'],
  ['IOS_APP_ID', 'reliefmark'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
])('names an invalid %s without quoting its value %s', (name, value) => {
  const loadInvalidConfig = () => loadConfig({ ...ENVIRONMENT, [name]: value });
  expect(loadInvalidConfig).toThrow(`Invalid configuration. ${name}`);
  expect(loadInvalidConfig).not.toThrow(value);
});

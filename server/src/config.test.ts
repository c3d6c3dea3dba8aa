import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { createTestEnvironment, type TestEnvironment } from '../test/environment';
import { loadConfig } from './config';

let environment: TestEnvironment;

beforeAll(async () => {
  environment = await createTestEnvironment();
});
afterAll(() => environment.removeFiles());

function loadWithOverrides(overrides: Record<string, string>) {
  return loadConfig({ ...environment.variables, ...overrides });
}

test('the backend listens on loopback when HOST is absent and PORT is empty', () => {
  expect(loadWithOverrides({ PORT: '' }).address).toEqual({ host: '127.0.0.1', port: 8787 });
});

test('one error names every missing variable', () => {
  expect(() => loadWithOverrides({ TRUSTED_PROXIES: '', SMTP_HOST: '', FEEDBACK_TO: '' })).toThrow(
    'TRUSTED_PROXIES: is required\n  SMTP_HOST: is required\n  FEEDBACK_TO: is required',
  );
});

test.each([
  ['PORT', 'eighty'],
  ['SMTP_PORT', '70000'],
  ['SMTP_HOST', 'smtp://mail.example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['APPLE_APP_ID', 'id123'],
  ['APPLE_BUNDLE_ID', 'my app'],
  ['APPLE_ROOT_CERTIFICATE_PATHS', 'missing.cer'],
  ['APPLE_ROOT_CERTIFICATE_PATHS', 'package.json'],
  ['GOOGLE_SERVICE_ACCOUNT_KEY_PATH', 'package.json'],
  ['FEEDBACK_TO', 'first@example.com,second@example.com'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadWithOverrides({ [name]: value })).toThrow(`\n  ${name}: `);
});

test('a key file with a damaged private key is refused', () => {
  const content = '{"client_email":"verifier@example.com","private_key":"damaged"}';
  const keyPath = environment.writeFile('damaged.json', content);
  expect(() => loadWithOverrides({ GOOGLE_SERVICE_ACCOUNT_KEY_PATH: keyPath })).toThrow(
    'GOOGLE_SERVICE_ACCOUNT_KEY_PATH: must be',
  );
});

test.each([
  ['none', []],
  ['loopback, 192.0.2.0/24', ['loopback', '192.0.2.0/24']],
])('TRUSTED_PROXIES=%s is accepted', (value, expectedProxies) => {
  expect(loadWithOverrides({ TRUSTED_PROXIES: value }).trustedProxies).toEqual(expectedProxies);
});

test('.env.example is valid once its files and SMTP login are supplied', () => {
  const { APPLE_ROOT_CERTIFICATE_PATHS, GOOGLE_SERVICE_ACCOUNT_KEY_PATH } = environment.variables;
  const config = loadConfig({
    ...parseEnv(readFileSync('server/.env.example', 'utf8')),
    APPLE_ROOT_CERTIFICATE_PATHS,
    GOOGLE_SERVICE_ACCOUNT_KEY_PATH,
    SMTP_USER: 'user',
    SMTP_PASSWORD: 'password',
  });
  expect(config.trustedProxies).toEqual(['loopback']);
});

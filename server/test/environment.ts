import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createAppleSigner } from './apple-signer';

/** Valid production variables, with a generated certificate and key in a temporary directory. */
export async function createTestEnvironment() {
  const directory = mkdtempSync(join(tmpdir(), 'backend-config-'));

  function writeFile(name: string, content: string | Buffer): string {
    const path = join(directory, name);
    writeFileSync(path, content);
    return path;
  }

  const { rootCertificates } = (await createAppleSigner()).verifierOptions;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const serviceAccountKey = {
    client_email: 'verifier@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const variables = {
    TRUSTED_PROXIES: 'none',
    APPLE_BUNDLE_ID: 'com.example.app',
    APPLE_APP_ID: '1234567890',
    APPLE_ROOT_CERTIFICATE_PATHS: writeFile('root.cer', Buffer.concat(rootCertificates)),
    GOOGLE_PACKAGE_NAME: 'com.example.app',
    GOOGLE_SERVICE_ACCOUNT_KEY_PATH: writeFile('key.json', JSON.stringify(serviceAccountKey)),
    SMTP_HOST: '127.0.0.1',
    SMTP_USER: 'user',
    SMTP_PASSWORD: 'password',
    FEEDBACK_FROM: 'app@example.com',
    FEEDBACK_TO: 'support@example.com',
  };
  return { variables, writeFile, removeFiles: () => rmSync(directory, { recursive: true }) };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

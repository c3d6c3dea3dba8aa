import { createApp } from './app';
import { createAppleVerifier } from './apple-verifier';
import { ConfigError, loadConfig } from './config';
import { createGoogleAuthClient, createGoogleVerifier } from './google-verifier';
import { serveUntilSignal } from './http-server';
import { logger } from './logger';
import { createSmtpMailer } from './smtp-mailer';

try {
  const { address, trustedProxies, apple, google, smtp } = loadConfig(process.env);
  const app = createApp({
    verifiers: {
      apple: createAppleVerifier({ ...apple, enableOnlineChecks: true }),
      google: createGoogleVerifier({
        packageName: google.packageName,
        authClient: createGoogleAuthClient(google.serviceAccountKey),
      }),
    },
    mailer: createSmtpMailer({ ...smtp, requireTLS: true }),
    logger,
    trustedProxies,
  });
  await serveUntilSignal(app, address, logger);
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

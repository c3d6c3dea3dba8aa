import { createApp } from '../../server/src/app';
import { loadListenAddress } from '../../server/src/config';
import { serveUntilSignal } from '../../server/src/http-server';
import { logger } from '../../server/src/logger';
import { createFakeMailer } from './fake-mailer';
import { createFakeVerifier } from './fake-verifier';

const mailer = createFakeMailer();
const app = createApp({
  verifiers: { apple: createFakeVerifier(), google: createFakeVerifier() },
  mailer,
  logger,
  trustedProxies: [],
});
app.get('/dev/messages', (context) => context.json(mailer.messages));

void serveUntilSignal(app, loadListenAddress(process.env), logger);

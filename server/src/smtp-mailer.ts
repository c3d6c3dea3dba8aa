import { createTransport, type NodemailerError } from 'nodemailer';

import { UpstreamError, type Mailer } from './upstream';

const IMPLICIT_TLS_PORT = 465;
const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 10_000;

interface SmtpMailerOptions {
  host: string;
  port: number;
  auth: { user: string; pass: string };
  requireTLS: boolean;
  from: string;
  to: string;
}

export function createSmtpMailer({ from, to, ...connection }: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    ...connection,
    secure: connection.port === IMPLICIT_TLS_PORT,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async sendMail({ subject, body }) {
      await transport
        .sendMail({ from, to, subject, text: body })
        .catch((error: NodemailerError) => {
          throw new UpstreamError(`SMTP delivery failed with code ${error.code}`);
        });
    },
  };
}

import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';
import type { SmtpSettings } from '../settings';
import type { Mailer } from './mailer';

const IMPLICIT_TLS_PORT = 465;
const STARTTLS_PORT = 587;
const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 30_000;

/** Sends over verified TLS only: implicit for smtps://, mandatory STARTTLS for smtp://. */
export function createSmtpMailer(settings: SmtpSettings): Mailer {
  // Nodemailer is not given the URL, because its query could override the TLS options.
  const url = new URL(settings.url);
  const usesImplicitTls = url.protocol === 'smtps:';
  const defaultPort = usesImplicitTls ? IMPLICIT_TLS_PORT : STARTTLS_PORT;
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : defaultPort,
    secure: usesImplicitTls,
    requireTLS: true,
    tls: { ca: settings.ca, rejectUnauthorized: true, minVersion: 'TLSv1.2' },
    auth: url.username
      ? { user: unescape(url.username), pass: unescape(url.password) }
      : undefined,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: IDLE_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text, html }) {
      await transport.sendMail({
        from: settings.from,
        to: { name: '', address: to },
        subject,
        text,
        html,
      });
    },
    close: () => transport.close(),
  };
}

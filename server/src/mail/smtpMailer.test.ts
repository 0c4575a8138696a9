import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createCertificates } from '../../../dev/certificates';
import { startFakeSmtpServer } from '../../../dev/mail';
import { listenDuringTest } from '../../../test/transport/listenDuringTest';
import { createSmtpMailer } from './smtpMailer';

const certificates = await createCertificates();
const message = {
  to: 'ana@example.test',
  subject: 'Tu código',
  text: 'Código: 482913',
  html: '<p>Código: 482913</p>',
};

function createMailer(url, overrides = {}) {
  const mailer = createSmtpMailer({
    url,
    from: 'Ramal <no-reply@ramal.test>',
    ca: certificates.ca,
    ...overrides,
  });
  onTestFinished(() => mailer.close());
  return mailer;
}

async function startImplicitTlsServer() {
  const server = await startFakeSmtpServer({ certificates });
  onTestFinished(() => server.close());
  return server;
}

async function startSubmissionServer(options = {}) {
  const logins = [];
  const { server } = new SMTPServer({
    ...certificates,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, session, callback) {
      logins.push({ username, password, secure: session.secure });
      callback(null, { user: username });
    },
    ...options,
  }).on('error', () => {});
  const port = await listenDuringTest(server);
  return {
    url: `smtp://ramal%40example.test:p%3Ass@127.0.0.1:${port}`,
    logins,
  };
}

describe('over implicit TLS', () => {
  it('delivers the text and HTML parts', async () => {
    const server = await startImplicitTlsServer();
    await createMailer(server.url).sendMail(message);
    expect(server.mailbox).toMatchObject([
      { ...message, from: 'no-reply@ramal.test' },
    ]);
  });

  it('rejects an untrusted certificate', async () => {
    const server = await startImplicitTlsServer();
    await expect(
      createMailer(server.url, { ca: undefined }).sendMail(message),
    ).rejects.toThrow('certificate');
  });

  it('rejects when the server refuses the message', async () => {
    const server = await startImplicitTlsServer();
    server.setOutage(true);
    await expect(
      createMailer(server.url).sendMail(message),
    ).rejects.toMatchObject({ responseCode: 451 });
  });

  it('does not turn a line break in the subject into a header', async () => {
    const server = await startImplicitTlsServer();
    await createMailer(server.url).sendMail({
      ...message,
      subject: 'Tienda\r\nBcc: eva@example.test',
    });
    expect(server.mailbox).toMatchObject([
      { to: message.to, subject: 'Tienda Bcc: eva@example.test' },
    ]);
  });
});

describe('over STARTTLS', () => {
  it('upgrades before sending the decoded credentials', async () => {
    const { url, logins } = await startSubmissionServer();
    await createMailer(url).sendMail(message);
    expect(logins).toEqual([
      { username: 'ramal@example.test', password: 'p:ss', secure: true },
    ]);
  });

  it('sends nothing to a server without STARTTLS', async () => {
    const { url, logins } = await startSubmissionServer({
      disabledCommands: ['STARTTLS'],
    });
    await expect(createMailer(url).sendMail(message)).rejects.toMatchObject({
      code: 'ETLS',
    });
    expect(logins).toEqual([]);
  });

  it('rejects an untrusted certificate', async () => {
    const { url } = await startSubmissionServer();
    await expect(
      createMailer(url, { ca: undefined }).sendMail(message),
    ).rejects.toThrow('certificate');
  });
});

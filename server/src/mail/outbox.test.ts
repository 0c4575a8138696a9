import { expect, it } from 'vitest';
import { dumpDatabase } from '../../../test/support/dumpDatabase';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { MINUTE_MS } from '../clock';
import { queueMail, sendDueMail } from './outbox';

const server = setUpTestServer();

async function queueTestMail(fields = {}) {
  const { userId, email } = await server.createAdmin();
  const content = {
    locale: 'en',
    subject: 'Your code',
    paragraphs: ['Hello <b>Marta</b>'],
    code: 'SECRET-CODE',
    footnote: 'Footnote',
  };
  await queueMail(server.context, server.db, {
    recipient: { id: userId, email },
    content,
    ...fields,
  });
}

it('stores queued mail encrypted', async () => {
  await queueTestMail();

  expect(await dumpDatabase(server.db)).not.toContain('SECRET-CODE');
  await sendDueMail(server.context);
  expect(server.smtp.mailbox[0].text).toContain('SECRET-CODE');
});

it('escapes text in the HTML body', async () => {
  await queueTestMail();

  await sendDueMail(server.context);

  expect(server.smtp.mailbox[0].html).toContain(
    'Hello &lt;b&gt;Marta&lt;/b&gt;',
  );
});

it('sends mail once after an SMTP outage', async () => {
  await queueTestMail();
  server.smtp.setOutage(true);
  await sendDueMail(server.context);
  server.smtp.setOutage(false);
  server.clock.advance(MINUTE_MS);

  await Promise.all([sendDueMail(server.context), sendDueMail(server.context)]);

  expect(server.smtp.mailbox).toHaveLength(1);
});

it('drops mail that has expired', async () => {
  await queueTestMail({ expiresAt: server.clock.now() });

  await sendDueMail(server.context);

  expect(server.smtp.mailbox).toEqual([]);
});

it("logs an SMTP refusal's status without its text", async () => {
  await queueTestMail();
  server.smtp.setOutage(true);

  await sendDueMail(server.context);

  expect(server.logLines.join()).toContain('"responseCode":451');
  expect(server.logLines.join()).not.toContain('Simulated outage');
});

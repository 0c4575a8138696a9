import { inspect } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Certificates } from '../certificates';
import { Inbox } from '../inbox';
import {
  listenOnLoopback,
  LOOPBACK_ADDRESS,
  type LoopbackServer,
} from '../loopback';

export interface ReceivedMail {
  /** The envelope's recipients, comma-separated. */
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  received_at: Date;
}

interface MailFilter {
  to?: string;
  subject?: RegExp;
  text?: RegExp;
}

interface FakeSmtpOptions {
  certificates: Certificates;
  /** Ephemeral by default. */
  port?: number;
}

export interface FakeSmtpServer extends LoopbackServer {
  /** Oldest first; the same array grows as mail arrives. */
  mailbox: readonly ReceivedMail[];
  /** Resolves with the oldest matching mail, past or future, that no earlier call returned. */
  waitForMail(filter?: MailFilter, timeoutMs?: number): Promise<ReceivedMail>;
  /** While true, every message is refused with a temporary error. */
  setOutage(hasOutage: boolean): void;
  /** Empties the mailbox and ends any outage. */
  reset(): void;
}

const TEMPORARY_FAILURE_CODE = 451;

function matchesFilter(mail: ReceivedMail, filter: MailFilter): boolean {
  return (
    (!filter.to || filter.to.toLowerCase() === mail.to.toLowerCase()) &&
    (!filter.subject || filter.subject.test(mail.subject)) &&
    (!filter.text || filter.text.test(mail.text))
  );
}

/** An SMTP server with implicit TLS that keeps all mail in memory and relays none. */
export async function startFakeSmtpServer({
  certificates,
  port,
}: FakeSmtpOptions): Promise<FakeSmtpServer> {
  const inbox = new Inbox<ReceivedMail>();
  let isRefusingMail = false;

  const smtpServer = new SMTPServer({
    secure: true,
    cert: certificates.cert,
    key: certificates.key,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(_address, _session, callback) {
      callback(
        isRefusingMail
          ? Object.assign(new Error('Simulated outage'), {
              responseCode: TEMPORARY_FAILURE_CODE,
            })
          : null,
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        inbox.addItem({
          to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
          from: mail.from?.value[0]?.address ?? '',
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          received_at: new Date(),
        });
        callback();
      }, callback);
    },
  });
  // A client that is killed or rejects the certificate raises an error here, which must not end the process.
  smtpServer.on('error', () => {});
  const boundPort = await listenOnLoopback(smtpServer.server, port);

  return {
    port: boundPort,
    // An IP address, because Nodemailer would query DNS servers for "localhost".
    url: `smtps://${LOOPBACK_ADDRESS}:${boundPort}`,
    mailbox: inbox.items,
    waitForMail: (filter = {}, timeoutMs) =>
      inbox.waitForItem(
        `mail matching ${inspect(filter)}`,
        mail => matchesFilter(mail, filter),
        timeoutMs,
      ),
    setOutage(hasOutage) {
      isRefusingMail = hasOutage;
    },
    reset() {
      inbox.clear();
      isRefusingMail = false;
    },
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

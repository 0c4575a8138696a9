/** A private server for seeding: its clock is adjustable, and no order or mail leaves the process. */
import { Agent } from 'undici';
import { createLogger } from '../../server/src/logger';
import { sendDueMail } from '../../server/src/mail/outbox';
import type { Provider } from '../../server/src/provider/provider';
import { startServer } from '../../server/src/server';
import type { Settings } from '../../server/src/settings';
import { createAdjustableClock } from '../adjustableClock';
import { createApiClient } from '../apiClient';
import { createRandom, type Random } from '../random';

const FAILURE_PROBABILITY = 0.02;

function createInstantProvider(random: Random): Provider {
  const createPin = () => ({
    code: random.nextDigits(12),
    serial: random.nextDigits(7),
  });
  return {
    async placeOrder({ quantity, target }) {
      if (random.nextBoolean(FAILURE_PROBABILITY)) {
        return { status: 'failed', reason: 'operator_unavailable' };
      }
      return {
        status: 'delivered',
        providerRef: random.nextDigits(10),
        deliveredQuantity: quantity,
        pins: target ? [] : Array.from({ length: quantity }, createPin),
      };
    },
    getOrderStatus: async () => ({ status: 'not_found' }),
    listAvailability: async () => [],
    getAccountBalance: async () => 0,
    close: async () => {},
  };
}

export async function startSeedServer(settings: Settings, ca: string) {
  const random = createRandom('sample-network');
  const clock = createAdjustableClock(new Date());
  const latestMailByRecipient = new Map<string, string>();
  const server = await startServer(
    {
      settings: { ...settings, listen: { ...settings.listen, port: 0 } },
      provider: createInstantProvider(random),
      mailer: {
        async sendMail({ to, text }) {
          latestMailByRecipient.set(to, text);
        },
        close() {},
      },
      clock,
      logger: createLogger('warn'),
    },
    [],
  );
  const dispatcher = new Agent({ connect: { ca } });
  const connection = { url: `https://localhost:${server.port}`, dispatcher };

  return {
    context: server.context,
    clock,
    random,
    createClient: (token?: string) => createApiClient(connection, token),
    async readInvitationCode(email: string): Promise<string> {
      await sendDueMail(server.context);
      const code = latestMailByRecipient.get(email)?.match(/\b\d{8}\b/)?.[0];
      if (!code) {
        throw new Error(`No invitation was sent to ${email}`);
      }
      return code;
    },
    async close() {
      await dispatcher.close();
      await server.close();
    },
  };
}

export type SeedServer = Awaited<ReturnType<typeof startSeedServer>>;

import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { LOOPBACK_ADDRESS, type LoopbackServer } from '../loopback';
import type { ReceivedMail } from '../mail';
import { COLOMBIAN_NETWORK } from '../networks';
import { PROVIDER_MODES, type Delivery, type FakeProvider } from '../provider';
import { MODE_BEHAVIORS } from '../provider/modes';

interface DevConsoleOptions {
  provider: FakeProvider;
  mailbox: readonly ReceivedMail[];
  /** Ephemeral by default. */
  port?: number;
}

const PAGE_DIRECTORY = fileURLToPath(new URL('./page', import.meta.url));
const ALLOWED_HOSTNAMES = ['localhost', LOOPBACK_ADDRESS];
const MAX_DELAY_MS = 3_600_000;

const selectionSchema = z.object({
  mode: z.enum(PROVIDER_MODES).optional(),
  delay_ms: z.int().min(0).max(MAX_DELAY_MS).default(0),
});
const availabilitySchema = z.object({
  product_code: z.string().min(1),
  available: z.boolean(),
});
const listQuerySchema = z.object({
  last: z.coerce.number().int().positive().optional(),
});

function takeLast<Item>(
  items: readonly Item[],
  count?: number,
): readonly Item[] {
  return count ? items.slice(-count) : items;
}

function serializeProvider(provider: FakeProvider) {
  const { mode, delayMs } = provider.getMode();
  return {
    mode,
    delay_ms: delayMs,
    modes: PROVIDER_MODES.map(name => ({
      name,
      description: MODE_BEHAVIORS[name].description,
    })),
  };
}

function serializeDelivery({
  reference,
  target,
  amount_minor,
  product_code,
  provider_ref,
  delivered_quantity,
  delivered_at,
}: Delivery) {
  return {
    reference,
    target,
    amount_minor,
    product_code,
    provider_ref,
    delivered_quantity,
    delivered_at,
  };
}

function serializeMail({ to, subject, text, received_at }: ReceivedMail) {
  return { to, subject, text, received_at };
}

/** A page and JSON routes that control the fake provider and show the mailbox. */
export async function startDevConsole({
  provider,
  mailbox,
  port = 0,
}: DevConsoleOptions): Promise<LoopbackServer> {
  const app = Fastify({
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);

  app.addHook('onRequest', async (request, reply) => {
    // Stops a web page from reading sign-in codes through DNS rebinding.
    if (!ALLOWED_HOSTNAMES.includes(request.hostname)) {
      return reply
        .code(403)
        .send({ code: 'forbidden', message: 'Open the console at localhost.' });
    }
    reply.header(
      'content-security-policy',
      "default-src 'self'; frame-ancestors 'none'",
    );
  });
  await app.register(fastifyStatic, { root: PAGE_DIRECTORY });

  app.get('/provider', () => serializeProvider(provider));
  app.put('/provider', { schema: { body: selectionSchema } }, ({ body }) => {
    provider.setMode(body.mode ?? provider.getMode().mode, body.delay_ms);
    return serializeProvider(provider);
  });
  app.get('/availability', () => provider.listProducts());
  app.put(
    '/availability',
    { schema: { body: availabilitySchema } },
    ({ body }) => {
      provider.setAvailability(body.product_code, body.available);
      return provider.listProducts();
    },
  );
  app.get(
    '/deliveries',
    { schema: { querystring: listQuerySchema } },
    ({ query }) =>
      takeLast(provider.deliveries, query.last).map(serializeDelivery),
  );
  app.get('/statement.csv', (_request, reply) =>
    reply.type('text/csv').send(provider.getStatement(COLOMBIAN_NETWORK)),
  );
  app.get('/mail', { schema: { querystring: listQuerySchema } }, ({ query }) =>
    takeLast(mailbox, query.last).map(serializeMail),
  );

  await app.listen({ host: LOOPBACK_ADDRESS, port });
  const address = app.server.address() as AddressInfo;
  return {
    port: address.port,
    url: `http://localhost:${address.port}`,
    close: () => app.close(),
  };
}

/** Lets someone without the app request deletion with an e-mailed code. */
import { readFile } from 'node:fs/promises';
import {
  ApiError,
  emailSchema,
  getErrorMessage,
  getNetworkDay,
  LOCALES,
  oneTimeCodeSchema,
  type Locale,
} from '@ramal/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { verifyCode } from '../codeAttempts';
import { requestCode } from '../codeRequests';
import { requestDeletion } from '../deletion';
import { renderPage, type PageState } from './renderPage';
import { FONT_WEIGHTS, PAGE_STYLES_HASH } from './styles';
import { PAGE_TEXTS } from './texts';

const PAGE_PATH = '/delete-account';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${PAGE_STYLES_HASH}'`,
  'img-src data:',
  "font-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

type PageRoute = { Querystring: { lang?: unknown } };

/** Returns the `lang` parameter, else the browser's first language, else Spanish. */
function resolveLocale({ query, headers }: FastifyRequest<PageRoute>): Locale {
  const language = query.lang ?? headers['accept-language']?.slice(0, 2);
  return LOCALES.find(locale => locale === language) ?? 'es';
}

async function confirmDeletion(
  context: ServerContext,
  email: string,
  code: string,
): Promise<PageState> {
  const user = await verifyCode(context, { email, purpose: 'deletion', code });
  // The request deletes the user's codes, this one included.
  const dueTime = await requestDeletion(context, user.id);
  return {
    step: 'done',
    erasureDay: getNetworkDay(dueTime, context.network.time_zone),
  };
}

async function submitForm(
  context: ServerContext,
  form: URLSearchParams,
  locale: Locale,
): Promise<PageState> {
  const texts = PAGE_TEXTS[locale];
  const typedEmail = form.get('email') ?? '';
  const email = emailSchema.safeParse(typedEmail).data;
  if (!email) {
    return { step: 'email', email: typedEmail, error: texts.emailInvalid };
  }
  const code = form.get('code')?.replace(/\s/g, '');
  if (code !== undefined && !oneTimeCodeSchema.safeParse(code).success) {
    return { step: 'code', email, error: texts.codeInvalid };
  }

  try {
    if (code) {
      return await confirmDeletion(context, email, code);
    }
    await requestCode(context, { email, purpose: 'deletion' });
    return { step: 'code', email };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return {
      step: code ? 'code' : 'email',
      email,
      error: getErrorMessage(error.code, locale),
    };
  }
}

function sendPage(
  reply: FastifyReply,
  state: PageState,
  locale: Locale,
): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(renderPage(state, locale));
}

function readFont(weight: number): Promise<Buffer> {
  const specifier = `@fontsource/inter/files/inter-latin-${weight}-normal.woff2`;
  return readFile(new URL(import.meta.resolve(specifier)));
}

export function registerDeletionPage(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const options = {
    schema: { hide: true },
    config: {
      rateLimit: { max: context.settings.rateLimits.authRequestsPerMinute },
    },
  };

  for (const weight of FONT_WEIGHTS) {
    app.get(
      `${PAGE_PATH}/inter-${weight}.woff2`,
      options,
      async (_request, reply) =>
        reply
          .type('font/woff2')
          .header('cache-control', 'max-age=86400')
          .send(await readFont(weight)),
    );
  }

  app.get<PageRoute>(PAGE_PATH, options, (request, reply) =>
    sendPage(reply, { step: 'email', email: '' }, resolveLocale(request)),
  );

  app.post<PageRoute>(PAGE_PATH, options, async (request, reply) => {
    const locale = resolveLocale(request);
    const form = new URLSearchParams(
      Buffer.isBuffer(request.body) ? request.body.toString() : '',
    );
    return sendPage(reply, await submitForm(context, form, locale), locale);
  });
}

import type { FastifyInstance } from 'fastify';

export function registerBodyParsers(app: FastifyInstance): void {
  // Many clients send a JSON content type on calls without a body, which Fastify would refuse.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );

  // Any other body reaches validation as bytes, which only an upload route accepts.
  app.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, bytes, done) => done(null, bytes.length > 0 ? bytes : undefined),
  );
}

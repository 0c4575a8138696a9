import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';

/** A response body that is serialized and compressed once and then sent many times. */
export class EncodedJson {
  constructor(
    readonly plainBody: Buffer,
    readonly gzipBody: Buffer,
  ) {}
}

/** Parses `value` first, which strips the keys that the contract does not declare. */
export async function encodeJson<Value>(
  schema: z.ZodType<Value>,
  value: Value,
): Promise<EncodedJson> {
  const plainBody = Buffer.from(JSON.stringify(schema.parse(value)));
  return new EncodedJson(plainBody, await promisify(gzip)(plainBody));
}

export function sendEncodedJson(reply: FastifyReply, json: EncodedJson) {
  const acceptedEncodings = reply.request.headers['accept-encoding'] ?? '';
  reply
    .type('application/json; charset=utf-8')
    .header('vary', 'accept-encoding');
  return negotiate(acceptedEncodings, ['gzip'])
    ? reply.header('content-encoding', 'gzip').send(json.gzipBody)
    : reply.send(json.plainBody);
}

import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Accepts PEM text or the path of a PEM file, and outputs the text. */
function createPemSchema(
  description: string,
  parsePem: (pem: string) => unknown,
) {
  return z.string().transform((value, context) => {
    try {
      const pem = value.includes('-----BEGIN ')
        ? value
        : readFileSync(value, 'utf8');
      parsePem(pem);
      return pem;
    } catch (error) {
      // The error's message is omitted because it quotes the value.
      const { code } = error as NodeJS.ErrnoException;
      context.addIssue(
        `must be ${description} in PEM format, or the path of a readable file with one (${code})`,
      );
      return z.NEVER;
    }
  });
}

export const certificateSchema = createPemSchema(
  'a certificate',
  pem => new X509Certificate(pem),
);

export const privateKeySchema = createPemSchema(
  'an unencrypted private key',
  createPrivateKey,
);

/** False when either value is missing or invalid, which its own schema reports. */
export function isKeyPairMismatched(
  certificateValue?: string,
  keyValue?: string,
): boolean {
  const certificate = certificateSchema.safeParse(certificateValue);
  const key = privateKeySchema.safeParse(keyValue);
  return (
    certificate.success &&
    key.success &&
    !new X509Certificate(certificate.data).checkPrivateKey(
      createPrivateKey(key.data),
    )
  );
}

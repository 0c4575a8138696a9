import 'reflect-metadata';
import {
  createPrivateKey,
  KeyObject,
  webcrypto,
  X509Certificate,
} from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as x509 from '@peculiar/x509';
import { addDays } from 'date-fns/addDays';

/** PEM text of an authority, a server certificate it signed, and that certificate's key. */
export interface Certificates {
  ca: string;
  cert: string;
  key: string;
}

export interface StoredCertificates extends Certificates {
  paths: Record<keyof Certificates, string>;
}

// 10.0.2.2 is the host machine's loopback address as seen from the Android emulator.
const DEV_HOSTS = ['localhost', '127.0.0.1', '::1', '10.0.2.2'];
const VALIDITY_DAYS = 365;
const RENEWAL_MARGIN_DAYS = 30;
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

function generateKeyPair() {
  return webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
}

/**
 * The authority's private key is discarded, so a device that trusts it trusts
 * this one server certificate and nothing else.
 */
export async function createCertificates({
  hosts = DEV_HOSTS,
  now = new Date(),
} = {}): Promise<Certificates> {
  const [authorityKeys, serverKeys] = await Promise.all([
    generateKeyPair(),
    generateKeyPair(),
  ]);
  const commonFields = {
    notBefore: addDays(now, -1),
    notAfter: addDays(now, VALIDITY_DAYS),
    signingAlgorithm: ALGORITHM,
  };
  const authority = await x509.X509CertificateGenerator.createSelfSigned({
    ...commonFields,
    name: 'CN=Ramal Development CA',
    keys: authorityKeys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(authorityKeys.publicKey),
    ],
  });
  const serverCertificate = await x509.X509CertificateGenerator.create({
    ...commonFields,
    subject: 'CN=Ramal Development Server',
    issuer: authority.subject,
    publicKey: serverKeys.publicKey,
    signingKey: authorityKeys.privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        hosts.map<x509.JsonGeneralName>(host => ({
          type: isIP(host) ? 'ip' : 'dns',
          value: host,
        })),
      ),
      await x509.AuthorityKeyIdentifierExtension.create(
        authorityKeys.publicKey,
      ),
    ],
  });
  return {
    ca: `${authority.toString('pem')}\n`,
    cert: `${serverCertificate.toString('pem')}\n`,
    key: KeyObject.from(serverKeys.privateKey)
      .export({ type: 'pkcs8', format: 'pem' })
      .toString(),
  };
}

/** Null when a file is missing or corrupt, or the certificate is near expiry. */
async function readUsableCertificates(
  paths: StoredCertificates['paths'],
  now: Date,
): Promise<Certificates | null> {
  try {
    const [ca, cert, key] = await Promise.all([
      readFile(paths.ca, 'utf8'),
      readFile(paths.cert, 'utf8'),
      readFile(paths.key, 'utf8'),
    ]);
    const certificate = new X509Certificate(cert);
    const isUsable =
      new Date(certificate.validTo) > addDays(now, RENEWAL_MARGIN_DAYS) &&
      certificate.verify(new X509Certificate(ca).publicKey) &&
      certificate.checkPrivateKey(createPrivateKey(key));
    return isUsable ? { ca, cert, key } : null;
  } catch {
    return null;
  }
}

/** Reuses ca.pem, cert.pem and key.pem in `directory`, or replaces all three. */
export async function ensureDevCertificates(
  directory: string,
  now = new Date(),
): Promise<StoredCertificates> {
  const paths = {
    ca: resolve(directory, 'ca.pem'),
    cert: resolve(directory, 'cert.pem'),
    key: resolve(directory, 'key.pem'),
  };
  const stored = await readUsableCertificates(paths, now);
  if (stored) {
    return { ...stored, paths };
  }
  const created = await createCertificates({ now });
  await mkdir(directory, { recursive: true });
  await Promise.all([
    writeFile(paths.ca, created.ca),
    writeFile(paths.cert, created.cert),
    writeFile(paths.key, created.key, { mode: 0o600 }),
  ]);
  return { ...created, paths };
}

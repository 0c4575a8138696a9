import { X509Certificate } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { addDays } from 'date-fns/addDays';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../test/transport/temporaryDirectory';
import { createCertificates, ensureDevCertificates } from './certificates';

it("covers loopback and the Android emulator's host address", async () => {
  const { cert } = await createCertificates();
  expect(new X509Certificate(cert).subjectAltName).toBe(
    'DNS:localhost, IP Address:127.0.0.1, IP Address:0:0:0:0:0:0:0:1, IP Address:10.0.2.2',
  );
});

it('reuses stored certificates', async () => {
  const directory = await createTemporaryDirectory();
  const first = await ensureDevCertificates(directory);
  expect(await ensureDevCertificates(directory)).toEqual(first);
});

it('renews certificates near expiry', async () => {
  const directory = await createTemporaryDirectory();
  const expiring = await ensureDevCertificates(
    directory,
    addDays(new Date(), -350),
  );
  const renewed = await ensureDevCertificates(directory);
  expect(renewed.cert).not.toBe(expiring.cert);
});

it.each(['ca', 'cert', 'key'])('replaces a corrupt %s file', async name => {
  const directory = await createTemporaryDirectory();
  const { paths } = await ensureDevCertificates(directory);
  await writeFile(paths[name], '');
  await ensureDevCertificates(directory);
  expect(await readFile(paths[name], 'utf8')).toContain('-----BEGIN');
});

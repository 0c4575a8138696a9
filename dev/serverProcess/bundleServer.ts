import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

interface ServerBundle {
  file: string;
  remove(): Promise<void>;
}

/** Bundles an entry point as the production build does. `entryFile` is relative to the repository root. */
export async function bundleServer(entryFile: string): Promise<ServerBundle> {
  // One level below server/, from where the server resolves its migrations and packages.
  const file = join(ROOT_DIRECTORY, 'server/build', `${randomUUID()}.js`);
  await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryFile],
    outfile: file,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    alias: {
      '@ramal/core': './core/src/index.ts',
      '@ramal/core/admin': './core/src/contract/admin/index.ts',
    },
  });
  return { file, remove: () => rm(file) };
}

import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { build } from 'vite';
import { createAppPreviewConfig } from '../../../dev/vite/appPreview';

/** Builds the server and the back office as for production, and the app's browser preview. */
export default async function buildProject(): Promise<void> {
  await Promise.all([
    promisify(exec)('npm run build'),
    build(createAppPreviewConfig()),
  ]);
}

import { build } from 'vite';
import { createAppPreviewConfig } from '../../../dev/vite/appPreview';
import { BACK_OFFICE_DIRECTORY } from '../../../dev/vite/backOfficePreview';

export default async function buildPages(): Promise<void> {
  await build(createAppPreviewConfig());
  await build({ root: BACK_OFFICE_DIRECTORY, logLevel: 'warn' });
}

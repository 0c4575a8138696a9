import { build } from 'vite';
import { createAppPreviewConfig } from '../../../dev/vite/appPreview';

export default async function buildPages(): Promise<void> {
  await build(createAppPreviewConfig());
}

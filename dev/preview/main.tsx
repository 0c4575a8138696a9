import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { registerBackgroundTasks } from '../../src/services';
import { DeviceControls } from './DeviceControls';
import { device } from './deviceState';
import { createPreviewPlatform } from './previewPlatform';
import { SystemBanner } from './SystemBanner';

const platform = createPreviewPlatform();
registerBackgroundTasks(platform);

window.device = device;

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <App platform={platform} />
    <SystemBanner />
    <DeviceControls />
  </>,
);

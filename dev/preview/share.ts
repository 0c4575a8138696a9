import type { Clipboard, Share } from '../../src/platform';
import { device } from './deviceState';

export const share: Share = {
  async shareText(text) {
    device.sharedTexts.push(text);
    device.banner.setValue({ title: 'Share sheet', body: text });
  },
  async shareFile(file) {
    device.sharedFiles.push(file);
    device.banner.setValue({ title: 'Share sheet', body: file.fileName });
    const link = document.createElement('a');
    link.href = file.dataUrl;
    link.download = file.fileName;
    link.click();
  },
};

export const clipboard: Clipboard = {
  copyText(text) {
    device.copiedTexts.push(text);
    navigator.clipboard.writeText(text).catch(console.warn);
  },
};

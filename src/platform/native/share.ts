import ShareSheet from 'react-native-share';
import type { Share } from '../types';

export const share: Share = {
  async shareText(text) {
    await ShareSheet.open({ message: text, failOnCancel: false });
  },
  async shareFile({ dataUrl, fileName }) {
    await ShareSheet.open({
      // Only the plural options keep `fileName` unchanged on both platforms:
      // with `url` and `filename`, Android appends a second extension.
      urls: [dataUrl],
      filenames: [fileName],
      // The library's Android FileProvider does not cover the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};

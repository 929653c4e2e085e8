import Share from 'react-native-share';
import type { ShareService } from './share';

export function createNativeShare(): ShareService {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },

    // The shared name is the name on disk: Android appends `filenames` to the path.
    async shareFile({ uri, mimeType }) {
      await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    },
  };
}

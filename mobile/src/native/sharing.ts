import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { TextSharing } from '../device/sharing';

export const textSharing: TextSharing = {
  async copy(text) {
    Clipboard.setString(text);
  },
  async share(message) {
    await Share.share({ message });
  },
};

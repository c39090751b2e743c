import Clipboard from '@react-native-clipboard/clipboard';

import type {ClipboardService} from '@/services';

export const clipboard: ClipboardService = {
  readText: () => Clipboard.getString(),
  writeText: text => Clipboard.setString(text),
};

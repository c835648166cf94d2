import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareService } from './ShareService';

/** On Android, the receiving app can still be reading the file after `shareAsync` resolves. */
const ANDROID_DELETE_DELAY_MS = 5 * 60_000;

export function createNativeShareService(): ShareService {
  const temporaryDirectory = new Directory(Paths.cache, 'shared');
  let deleteTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteTemporaryFiles(): void {
    clearTimeout(deleteTimer);
    if (temporaryDirectory.exists) temporaryDirectory.delete();
  }

  // The previous process may have ended before its timer fired.
  deleteTemporaryFiles();

  return {
    async shareText(text) {
      await Share.share({ message: text });
    },

    async shareFile({ name, mimeType, contents }) {
      deleteTemporaryFiles();
      temporaryDirectory.create();
      try {
        const file = new File(temporaryDirectory, name);
        file.create();
        file.write(contents);
        await shareAsync(file.uri, { mimeType });
      } finally {
        if (Platform.OS === 'android') {
          deleteTimer = setTimeout(deleteTemporaryFiles, ANDROID_DELETE_DELAY_MS);
        } else {
          deleteTemporaryFiles();
        }
      }
    },

    async copyText(text) {
      await setStringAsync(text);
    },
  };
}

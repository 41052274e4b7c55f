import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './Files';

/** Holds the app's copies of the exported and the picked files. */
function getCopiesDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function createDeviceFiles(): Files {
  return {
    createJsonFile(name) {
      const file = new File(getCopiesDirectory(), name);
      file.create({ overwrite: true, intermediates: true });
      return {
        appendText: (text) => file.write(text, { append: true }),
        share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
      };
    },
    async deleteSharedFiles() {
      const directory = getCopiesDirectory();
      if (directory.exists) directory.delete();
    },
    async pickFile() {
      // No type filter: Android providers often report a JSON file as application/octet-stream.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const uri = assets?.[0]?.uri;
      if (uri === undefined) return null;
      // The picker's copy in the cache, not the user's own file. It is moved so that none outlives a killed import.
      const file = new File(uri);
      const directory = getCopiesDirectory();
      directory.create({ idempotent: true });
      await file.move(directory);
      const handle = file.open(FileMode.ReadOnly);
      return {
        sizeBytes: file.size,
        async readBytes(offset, byteCount) {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        },
        release() {
          handle.close();
          if (file.exists) file.delete();
        },
      };
    },
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './Files';

function getExportsDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function createDeviceFiles(): Files {
  return {
    createJsonFile(name) {
      const file = new File(getExportsDirectory(), name);
      file.create({ overwrite: true, intermediates: true });
      return {
        appendText: (text) => file.write(text, { append: true }),
        share: () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
      };
    },
    async deleteSharedFiles() {
      const directory = getExportsDirectory();
      if (directory.exists) directory.delete();
    },
    async pickFile() {
      // No type filter: Android providers often report a JSON file as application/octet-stream.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const uri = assets?.[0]?.uri;
      if (uri === undefined) return null;
      // The picker's copy in the cache, not the user's own file.
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        sizeBytes: file.size,
        async readBytes(offset, byteCount) {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        },
        release() {
          handle.close();
          file.delete();
        },
      };
    },
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './Files';

export function createDeviceFiles(): Files {
  return {
    async shareJsonFile({ name, text }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async pickFile() {
      // No type filter: Android providers often report a JSON file as application/octet-stream.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const uri = assets?.[0]?.uri;
      if (uri === undefined) return null;
      const file = new File(uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },
  };
}

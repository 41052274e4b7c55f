import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/services/files/Files';

export function createBrowserFiles(): Files {
  return {
    async shareJsonFile({ name, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = name;
      link.click();
    },
    // A download belongs to the user.
    async deleteSharedFiles() {},
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
    },
  };
}

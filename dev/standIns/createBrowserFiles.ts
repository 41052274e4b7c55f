import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/services/files/Files';

export function createBrowserFiles(): Files {
  return {
    createJsonFile(name) {
      const parts: Blob[] = [];
      return {
        appendText: (text) => void parts.push(new Blob([text])),
        async share() {
          const link = document.createElement('a');
          link.href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
          link.download = name;
          link.click();
        },
      };
    },
    // A download belongs to the user.
    async deleteSharedFiles() {},
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        sizeBytes: file.size,
        readBytes: async (offset, byteCount) =>
          new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
        release() {},
      };
    },
  };
}

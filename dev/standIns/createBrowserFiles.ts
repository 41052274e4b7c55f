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
    async pickTextFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      return assets?.[0]?.file?.text() ?? null;
    },
  };
}

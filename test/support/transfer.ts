import { readExportFile } from '@/account/transfer/readExportFile';

/** `content` is a string, which is stored as UTF-8, or a Buffer. */
export function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) => new Uint8Array(bytes.subarray(offset, offset + byteCount)),
    release() {},
  };
}

export async function exportText(manager) {
  const textParts = [];
  await manager.exportData((text) => textParts.push(text));
  return textParts.join('');
}

export function readExportText(content) {
  return readExportFile(createPickedFile(content));
}

export async function importText(manager, content, options) {
  return manager.importData(await readExportText(content), options);
}

/** The counts of a preview or a result by effect, without the zeros. */
export function getCounts({ effects }) {
  return Object.fromEntries(
    Object.entries(effects)
      .filter(([, { count }]) => count > 0)
      .map(([effect, { count }]) => [effect, count]),
  );
}

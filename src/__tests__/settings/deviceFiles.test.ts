import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from '@/services/files/createDeviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const contents = new Map();
  class MemoryFile {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create({ overwrite = false } = {}) {
      if (contents.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
    }
    get exists() {
      return [...contents.keys()].some((uri) => uri.startsWith(this.uri));
    }
    delete() {
      [...contents.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => contents.delete(uri));
    }
    write(text) {
      contents.set(this.uri, text);
    }
    async text() {
      return contents.get(this.uri);
    }
  }
  return { File: MemoryFile, Directory: MemoryFile, Paths: { cache: 'file:///cache' } };
});

test('shares the latest text when a file name is reused', async () => {
  await createDeviceFiles().shareJsonFile({ name: 'export.json', text: 'first' });
  await createDeviceFiles().shareJsonFile({ name: 'export.json', text: 'second' });
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('second');
});

test('shares with the JSON MIME type', async () => {
  await createDeviceFiles().shareJsonFile({ name: 'export.json', text: '{}' });
  const [, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('application/json');
});

test('deletes the shared files', async () => {
  await createDeviceFiles().shareJsonFile({ name: 'export.json', text: 'private' });
  await createDeviceFiles().deleteSharedFiles();
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

describe('a picked file', () => {
  const PICKED_URI = 'file:///cache/picked.json';

  async function readPickedText() {
    new File(PICKED_URI).write('picked');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });
    const file = await createDeviceFiles().pickFile();
    return file.readText();
  }

  test('returns its text', async () => {
    expect(await readPickedText()).toBe('picked');
  });

  test('is deleted from the cache once read', async () => {
    await readPickedText();
    expect(new File(PICKED_URI).exists).toBe(false);
  });
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceFiles().pickFile()).toBeNull();
});

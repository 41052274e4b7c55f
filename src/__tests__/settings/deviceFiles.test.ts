import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from '@/services/files/createDeviceFiles';
import { loadInstallationId } from '@/services/files/loadInstallationId';

jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));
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
      contents.set(this.uri, '');
    }
    get exists() {
      return [...contents.keys()].some((uri) => uri.startsWith(this.uri));
    }
    delete() {
      [...contents.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => contents.delete(uri));
    }
    async move(directory) {
      const [text, name] = [contents.get(this.uri), this.uri.split('/').at(-1)];
      this.delete();
      this.uri = `${directory.uri}/${name}`;
      contents.set(this.uri, text);
    }
    write(text, { append = false } = {}) {
      contents.set(this.uri, append ? contents.get(this.uri) + text : text);
    }
    open() {
      const bytes = Buffer.from(contents.get(this.uri));
      return {
        offset: 0,
        readBytes(byteCount) {
          return bytes.subarray(this.offset, this.offset + byteCount);
        },
        close() {},
      };
    }
    textSync() {
      return contents.get(this.uri);
    }
    async text() {
      return contents.get(this.uri);
    }
  }
  class MemoryDirectory extends MemoryFile {
    create() {}
  }
  return {
    File: MemoryFile,
    Directory: MemoryDirectory,
    FileMode: {},
    Paths: { cache: 'file:///cache' },
    listContents: () => [...contents.values()],
  };
});

const { listContents } = jest.requireMock('expo-file-system');

function shareText(...textParts) {
  const file = createDeviceFiles().createJsonFile('export.json');
  textParts.forEach((text) => file.appendText(text));
  return file.share();
}

test('shares the appended parts as one file', async () => {
  await shareText('[1,', '2]');
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('[1,2]');
});

test('shares the latest text when a file name is reused', async () => {
  await shareText('first');
  await shareText('second');
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('second');
});

test('shares with the JSON MIME type', async () => {
  await shareText('{}');
  const [, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('application/json');
});

test('deletes the shared files', async () => {
  await shareText('private');
  await createDeviceFiles().deleteSharedFiles();
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test('the installation id is the same at the next launch', () => {
  expect(loadInstallationId(jest.fn())).toBe(loadInstallationId(jest.fn()));
});

describe('a picked file', () => {
  const PICKED_URI = 'file:///cache/picked.json';

  function pickFile() {
    new File(PICKED_URI).write('picked');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });
    return createDeviceFiles().pickFile();
  }

  test('returns the requested bytes', async () => {
    const file = await pickFile();
    expect(String(await file.readBytes(2, 3))).toBe('cke');
  });

  test('is deleted from the cache once released', async () => {
    (await pickFile()).release();
    expect(listContents()).not.toContain('picked');
  });

  test('is deleted with the shared files if it was never released', async () => {
    await pickFile();
    await createDeviceFiles().deleteSharedFiles();
    expect(listContents()).not.toContain('picked');
  });
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createDeviceFiles().pickFile()).toBeNull();
});

export function createFakeFiles() {
  let pickedFile = null;
  return {
    shareJsonFile: jest.fn(async () => {}),
    deleteSharedFiles: jest.fn(async () => {}),
    pickFile: async () => pickedFile,
    setPickedText(text) {
      pickedFile = { sizeBytes: Buffer.byteLength(text), readText: async () => text };
    },
  };
}

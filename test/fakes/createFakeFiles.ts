import { createPickedFile } from '../support/transfer';

export function createFakeFiles() {
  let pickedFile = null;
  /** Receives the name and the whole text of each shared file. */
  const shareJsonFile = jest.fn(async (_file) => {});
  return {
    shareJsonFile,
    createJsonFile(name) {
      const textParts = [];
      return {
        appendText: (text) => void textParts.push(text),
        share: () => shareJsonFile({ name, text: textParts.join('') }),
      };
    },
    deleteSharedFiles: jest.fn(async () => {}),
    pickFile: async () => pickedFile,
    setPickedText(text) {
      pickedFile = createPickedFile(text);
    },
  };
}

export interface OutgoingFile {
  appendText: (text: string) => void;
  /** Opens the share sheet. Cancelling the sheet is not an error. */
  share(): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the app's copy of the file. */
  release(): void;
}

export interface Files {
  /** Creates an empty JSON file, in place of an earlier one of that name. */
  createJsonFile(name: string): OutgoingFile;
  /** Deletes the phone's copies of the shared and the picked files. */
  deleteSharedFiles(): Promise<void>;
  /** Opens the system's file picker, and returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface TextFile {
  name: string;
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Opens the share sheet for a JSON file. Cancelling the sheet is not an error. */
  shareJsonFile(file: TextFile): Promise<void>;
  /** Deletes the phone's copies of the shared files. */
  deleteSharedFiles(): Promise<void>;
  /** Opens the system's file picker, and returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

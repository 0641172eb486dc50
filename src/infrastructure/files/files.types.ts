export interface PickedFile {
  name: string;
  bytes: number;
  read(): Promise<Uint8Array>;
  /** The bytes from `start` up to `end`, for a file too large to hold whole. */
  slice(start: number, end: number): Promise<Uint8Array>;
  /** Lets go of the app's copy. */
  release(): void;
}

export interface Files {
  /** Writes a UTF-8 file piece by piece, then hands it to the user: the share sheet, or a download. */
  exportText(
    name: string,
    mimeType: string,
    produce: (append: (text: string) => void) => void | Promise<void>,
  ): Promise<void>;
  /** Null when the user picks nothing. */
  pickJson(): Promise<PickedFile | null>;
  /** Empty when the user picks nothing. A browser offers these extensions, and a phone, which knows few, any file. */
  pickMany(extensions: string[]): Promise<PickedFile[]>;
  /** Removes every PDF, backup and spreadsheet that the app still has a copy of. */
  clearCache(): void;
}

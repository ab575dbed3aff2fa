interface FileInfo {
  readonly isDirectory: boolean;
  /** In bytes. 0 for a directory. */
  readonly size: number;
  /** In milliseconds since the epoch. Meaningful for a file only. */
  readonly modificationTime: number;
}

/** Files by percent-encoded URI. No operation is atomic. */
export interface FileSystem {
  /** Persistent storage. No trailing slash. */
  readonly documentDirectory: string;
  /** Storage that the system can purge. No trailing slash. */
  readonly cacheDirectory: string;
  /** Resolves to null when nothing exists at `uri`. */
  getInfo(uri: string): Promise<FileInfo | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Decodes UTF-8. Invalid bytes become U+FFFD, so only a failed read rejects. */
  readText(uri: string): Promise<string>;
  /** Creates or truncates the file. Its directory must exist. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to the decoded names of the directory's entries. */
  listDirectory(uri: string): Promise<string[]>;
  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** `destinationUri` must not exist. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** `destinationUri` must not exist. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file or a whole directory, and succeeds when nothing exists at `uri`. */
  delete(uri: string): Promise<void>;
  /** In bytes. */
  getFreeSpace(): Promise<number>;
  /** Resolves to a URI from which an image component can load the file. */
  getImageUri(uri: string): Promise<string>;
}

/** A file store. Keys are slash-separated paths that the server chooses, never a client. */
export interface MediaStorage {
  write(key: string, content: Buffer): Promise<void>;
  /** Resolves `null` when `key` does not exist. */
  read(key: string): Promise<Buffer | null>;
  /** Deletes the file `key`, or every file below `key/`. A missing key is no error. */
  delete(key: string): Promise<void>;
}

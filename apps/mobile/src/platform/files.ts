import type { View } from 'react-native';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Every `path` is relative to the documents directory, which moves when iOS updates the app. */
export interface Files {
  moveToDocuments(sourceUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** A URI that an image view can show. */
  getUri(path: string): string;
  /** The file as a part of a multipart request. */
  getBlob(path: string): Promise<Blob>;
  /** Succeeds when the file does not exist. */
  delete(path: string): Promise<void>;
  /** Resolves an empty array when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

export interface Sharing {
  /** Captures `view` as a PNG of `size` pixels and opens the share sheet. */
  shareView(view: View, size: { width: number; height: number }): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

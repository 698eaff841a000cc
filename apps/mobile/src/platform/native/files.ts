import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import type { Files } from '../files';

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export const nativeFiles: Files = {
  async moveToDocuments(sourceUri, path) {
    const destination = getDocumentFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  async writeBytes(path, bytes) {
    const file = getDocumentFile(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },

  getUri: (path) => getDocumentFile(path).uri,

  async getBlob(path) {
    const file = getDocumentFile(path);
    if (!file.exists) throw new Error(`No file at path ${path}`);
    return file;
  },

  async delete(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.delete();
  },

  async pickFiles() {
    // Neither system has a MIME type for GPX that every provider reports, so there is no filter.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, sizeBytes: file.size, readText: () => file.text() };
    });
  },
};

/** Relative to the documents directory. */
export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Keys nest by user and session, so that one deletion removes all the files of either. */
export function getUserPhotosKey(userId: string): string {
  return `photos/${userId}`;
}

export function getSessionPhotosKey(userId: string, sessionId: string): string {
  return `${getUserPhotosKey(userId)}/${sessionId}`;
}

export function getPhotoKey(userId: string, sessionId: string, photoId: string): string {
  return `${getSessionPhotosKey(userId, sessionId)}/${photoId}.jpg`;
}

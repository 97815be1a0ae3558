// Every key and path includes the user's id, so one user's work is never loaded for another.

export function getUserKeyPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getMediaDirectory(userId: string): string {
  return `users/${userId}/media`;
}

export function getMediaPath(userId: string, mediaId: string, extension: string): string {
  return `${getMediaDirectory(userId)}/${mediaId}.${extension}`;
}

export function getMediaIdFromPath(relativePath: string): string {
  return relativePath.slice(relativePath.lastIndexOf('/') + 1, relativePath.lastIndexOf('.'));
}

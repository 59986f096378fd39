export const MEDIA_PATH_PREFIX = '/media/';

/** The stored url of a file in MEDIA_DIRECTORY. It has no origin, so it outlives a change of host. */
export function getMediaPath(fileName: string): string {
  return MEDIA_PATH_PREFIX + encodeURIComponent(fileName);
}

export function resolveMediaUrl(storedUrl: string, publicUrl: string): string {
  return storedUrl.startsWith(MEDIA_PATH_PREFIX) ? publicUrl + storedUrl : storedUrl;
}

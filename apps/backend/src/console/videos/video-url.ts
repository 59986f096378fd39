import { parseWebUrl } from '../web-url';

export type VideoUrlProblem = 'malformed' | 'pageLink' | 'insecure' | 'notMedia';

const PAGE_HOST_PATTERN =
  /(^|\.)(youtube\.com|youtube-nocookie\.com|youtu\.be|facebook\.com|fb\.com|fb\.watch|instagram\.com|tiktok\.com)$/;
const MEDIA_PATH_PATTERN = /\.(mp4|m4v|m3u8)$/i;

export function findVideoUrlProblem(text: string): VideoUrlProblem | null {
  const url = parseWebUrl(text);
  // A page link gets its own explanation even when it was copied without its scheme.
  const hostname = (url ?? parseWebUrl(`https://${text}`))?.hostname ?? '';
  if (PAGE_HOST_PATTERN.test(hostname)) return 'pageLink';
  if (!url) return 'malformed';
  if (!MEDIA_PATH_PATTERN.test(url.pathname)) return 'notMedia';
  // Release builds on iOS and Android block cleartext HTTP.
  return url.protocol === 'https:' ? null : 'insecure';
}

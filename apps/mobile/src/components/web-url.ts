const WEB_PROTOCOLS = ['http:', 'https:'];

/** Returns null unless `text` is an absolute http or https URL. */
export function parseWebUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return WEB_PROTOCOLS.includes(url.protocol) ? url : null;
  } catch {
    return null;
  }
}

const MAX_URL_LENGTH = 2000;

/** Returns null unless text is an http or https URL. Credentials are refused: the feed is public. */
export function parseWebUrl(text: string): URL | null {
  if (text.length > MAX_URL_LENGTH || !/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    return null;
  }
  const url = new URL(text);
  return url.username === '' && url.password === '' ? url : null;
}

import { feedSchema, submissionResponseSchema, type Feed } from '@miqdar/api-contract';

export function postJson(
  url: string,
  body: unknown,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Posts a message or a registration and resolves to its serverId. */
export async function submitItem(url: string, body: unknown): Promise<string> {
  const response = await postJson(url, body);
  return submissionResponseSchema.parse(await response.json()).serverId;
}

export async function fetchFeedPage(apiUrl: string, since: string | null = null): Promise<Feed> {
  const query = since === null ? '' : `?${new URLSearchParams({ since })}`;
  const response = await fetch(`${apiUrl}/feed${query}`);
  return feedSchema.parse(await response.json());
}

/** Follows hasMore to the end, as one sync of the app does. */
export async function fetchFeedPages(apiUrl: string, since: string | null = null): Promise<Feed[]> {
  let page = await fetchFeedPage(apiUrl, since);
  const pages = [page];
  while (page.hasMore) {
    page = await fetchFeedPage(apiUrl, page.nextSince);
    pages.push(page);
  }
  return pages;
}

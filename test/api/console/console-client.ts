export type ConsolePage = { status: number; text: string };
export type FormFields = Record<string, string | File>;

export type ConsoleClient = {
  origin: string;
  cookie: string;
  get: (path: string) => Promise<ConsolePage>;
  /** Sends multipart data if a field is a File. Does not follow the redirect. */
  post: (path: string, fields?: FormFields) => Promise<ConsolePage>;
  /** Opens the page and posts its hidden fields together with `fields`, as a browser does. */
  submitForm: (path: string, fields: FormFields) => Promise<ConsolePage>;
};

export function readInputs(
  { text }: ConsolePage,
  type: 'hidden' | 'checkbox',
): Record<string, string> {
  const pattern = new RegExp(`<input type="${type}" name="(\\w+)" value="([^"]*)"`, 'g');
  return Object.fromEntries([...text.matchAll(pattern)].map(([, name, value]) => [name, value]));
}

function encodeFields(fields: FormFields): FormData | URLSearchParams {
  const formData = new FormData();
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(fields)) {
    formData.append(name, value);
    if (typeof value === 'string') parameters.append(name, value);
  }
  return Object.values(fields).some((value) => value instanceof File) ? formData : parameters;
}

/** Opens the access link and returns a client that requests English pages. */
export async function createConsoleClient(accessUrl: string): Promise<ConsoleClient> {
  const { origin } = new URL(accessUrl);
  const { headers } = await fetch(accessUrl, { redirect: 'manual' });
  const [cookie = ''] = (headers.get('set-cookie') ?? '').split(';');

  async function requestPage(path: string, init: RequestInit = {}): Promise<ConsolePage> {
    const response = await fetch(origin + path, {
      ...init,
      redirect: 'manual',
      headers: { cookie, origin, 'accept-language': 'en' },
    });
    // Unlike response.text(), this keeps a byte order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    return { status: response.status, text };
  }

  const post: ConsoleClient['post'] = (path, fields = {}) =>
    requestPage(path, { method: 'POST', body: encodeFields(fields) });
  return {
    origin,
    cookie,
    get: requestPage,
    post,
    submitForm: async (path, fields) =>
      post(path, { ...readInputs(await requestPage(path), 'hidden'), ...fields }),
  };
}

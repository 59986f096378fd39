import type { MessageRequest, RegistrationRequest } from '@miqdar/api-contract';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { loadApiContract } from './load-api-contract';

export const INBOX_TIMEOUT_MS = 10_000;

export type Submission =
  | { path: '/messages'; body: MessageRequest }
  | { path: '/registrations'; body: RegistrationRequest };

export type SubmissionResult =
  | { kind: 'accepted'; serverId: string }
  | { kind: 'refused' }
  | { kind: 'unavailable'; retryAfterMs: number };

/** Never rejects: a timeout, a network error and an aborted `signal` give `unavailable`. */
export function postSubmission(
  httpClient: AxiosInstance,
  { path, body }: Submission,
  signal: AbortSignal,
): Promise<SubmissionResult> {
  return httpClient
    .post<unknown>(path, body, { signal, timeout: INBOX_TIMEOUT_MS, validateStatus: null })
    .then(classifyResponse, () => ({ kind: 'unavailable', retryAfterMs: 0 }));
}

/** Resolves to null while the message is unanswered, and rejects when the request fails. */
export async function fetchReply(
  httpClient: AxiosInstance,
  serverId: string,
  signal: AbortSignal,
): Promise<string | null> {
  const response = await httpClient.get<unknown>(`/messages/${serverId}`, {
    signal,
    timeout: INBOX_TIMEOUT_MS,
    validateStatus: (status) => status === 200 || status === 404,
  });
  // The team has erased the message, which is not a fault of the connection.
  if (response.status === 404) return null;

  const { status, reply } = loadApiContract().messageStatusResponseSchema.parse(response.data);
  return status === 'answered' ? reply : null;
}

function classifyResponse({ status, data, headers }: AxiosResponse<unknown>): SubmissionResult {
  if (status >= 400 && status < 500) return { kind: 'refused' };

  // A captive portal responds with 200 and its own page, so success requires a serverId.
  const parsedBody = loadApiContract().submissionResponseSchema.safeParse(data);
  if (status < 300 && parsedBody.success) {
    return { kind: 'accepted', serverId: parsedBody.data.serverId };
  }
  return { kind: 'unavailable', retryAfterMs: (Number(headers['retry-after']) || 0) * 1000 };
}

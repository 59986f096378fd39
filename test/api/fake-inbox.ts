import {
  createRegistrationRequestSchema,
  INBOX_LIMITS,
  messageRequestSchema,
  type MessageRequest,
  type RegistrationRequest,
} from '@miqdar/api-contract';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { ZodMiniType } from 'zod/mini';

export type InboxBehavior =
  | 'accept'
  /** Stores nothing and never responds. */
  | 'timeout'
  /** Stores nothing and closes the connection. */
  | 'disconnect'
  /** Stores the item, then closes the connection without responding. */
  | 'dropResponse'
  /** Responds with 400. */
  | 'refuse'
  /** Responds with 500. */
  | 'serverError'
  /** Stores nothing and responds with 200 and an HTML page. */
  | 'captivePortal';

export type RecordedRequest = { method: string; url: string; body: unknown };
export type StoredItem<Item> = Item & { serverId: string };

export type FakeInbox = {
  /** Every request received, including those that failed. */
  requests: RecordedRequest[];
  /** One item for each clientId. */
  messages: StoredItem<MessageRequest>[];
  registrations: StoredItem<RegistrationRequest>[];
  /** Applies to all later requests. A function selects the behavior of each one. */
  setBehavior: (behavior: InboxBehavior | ((request: RecordedRequest) => InboxBehavior)) => void;
  setReply: (serverId: string, reply: string) => void;
  handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<void>;
};

type JsonResult = { statusCode: number; body: object };

const registrationRequestSchema = createRegistrationRequestSchema(() => new Date().getFullYear());

function createErrorResult(statusCode: number, message: string): JsonResult {
  return { statusCode, body: { statusCode, message } };
}

function sendJson(response: ServerResponse, { statusCode, body }: JsonResult): void {
  response.writeHead(statusCode, {
    'content-type': 'application/json',
    'cache-control': 'no-store',
  });
  response.end(JSON.stringify(body));
}

/** Returns malformed JSON as text, which every request schema refuses. */
function parseBody(bodyText: string): unknown {
  try {
    return JSON.parse(bodyText);
  } catch {
    return bodyText;
  }
}

function storeItem<Item extends { clientId: string }>(
  items: StoredItem<Item>[],
  schema: ZodMiniType<Item>,
  body: unknown,
): JsonResult {
  const result = schema.safeParse(body);
  if (!result.success) {
    const descriptions = result.error.issues.map(
      (issue) => `${issue.path.join('/') || 'request'}: ${issue.message}`,
    );
    return createErrorResult(400, descriptions.join('; '));
  }

  let item = items.find(({ clientId }) => clientId === result.data.clientId);
  if (!item) {
    item = { ...result.data, serverId: randomUUID() };
    items.push(item);
  }
  return { statusCode: 200, body: { serverId: item.serverId } };
}

export function createFakeInbox(): FakeInbox {
  const requests: RecordedRequest[] = [];
  const messages: StoredItem<MessageRequest>[] = [];
  const registrations: StoredItem<RegistrationRequest>[] = [];
  const replies = new Map<string, string>();
  let selectBehavior: (request: RecordedRequest) => InboxBehavior = () => 'accept';

  function routeRequest({ method, url, body }: RecordedRequest, bodyBytes: number): JsonResult {
    if (bodyBytes > INBOX_LIMITS.maxRequestBytes) {
      return createErrorResult(413, 'Request body is too large');
    }
    const route = `${method} ${url}`;
    if (route === 'POST /messages') return storeItem(messages, messageRequestSchema, body);
    if (route === 'POST /registrations') {
      return storeItem(registrations, registrationRequestSchema, body);
    }

    const message = messages.find(({ serverId }) => route === `GET /messages/${serverId}`);
    if (!message) return createErrorResult(404, 'No such route or message');
    const reply = replies.get(message.serverId) ?? null;
    return { statusCode: 200, body: { status: reply === null ? 'sent' : 'answered', reply } };
  }

  function sendResponse(
    { method = '', url = '' }: IncomingMessage,
    bodyText: string,
    response: ServerResponse,
  ): void {
    const request = { method, url, body: parseBody(bodyText) };
    const bodyBytes = Buffer.byteLength(bodyText);
    requests.push(request);

    switch (selectBehavior(request)) {
      case 'accept':
        sendJson(response, routeRequest(request, bodyBytes));
        break;
      case 'timeout':
        break;
      case 'disconnect':
        response.destroy();
        break;
      case 'dropResponse':
        routeRequest(request, bodyBytes);
        response.destroy();
        break;
      case 'refuse':
        sendJson(response, createErrorResult(400, 'The behavior is "refuse"'));
        break;
      case 'serverError':
        sendJson(response, createErrorResult(500, 'The behavior is "serverError"'));
        break;
      case 'captivePortal':
        response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Sign in to Wi-Fi</h1>');
        break;
    }
  }

  return {
    requests,
    messages,
    registrations,
    setBehavior: (behavior) => {
      selectBehavior = typeof behavior === 'function' ? behavior : () => behavior;
    },
    setReply: (serverId, reply) => {
      replies.set(serverId, reply);
    },
    handleRequest: (request, response) =>
      text(request).then(
        (bodyText) => sendResponse(request, bodyText, response),
        // Reading fails when the client aborts in the middle of its body.
        () => void response.destroy(),
      ),
  };
}

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';

export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.validation) {
    const descriptions = error.validation.map(
      (issue) => `${issue.instancePath.slice(1) || 'request'}: ${issue.message}`,
    );
    return sendError(reply, 400, descriptions.join('; '));
  }
  if (error.statusCode !== undefined && error.statusCode !== 500) {
    return sendError(reply, error.statusCode, error.message);
  }

  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return sendError(reply, 500, 'The request failed and can be retried');
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendError(reply, 404, 'No such route or file');
}

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readTextFields } from './forms';

class NotFoundError extends Error {
  readonly statusCode = 404;
}

/** Accepts the row that a query found, or the boolean that a write resolved to. */
export function requireFound<Result>(result: Result | undefined | false): Result {
  if (result === undefined || result === false) throw new NotFoundError('No row has this id');
  return result;
}

export function readId(request: FastifyRequest): string {
  return readTextFields(request.params, ['id']).id;
}

/** PostgreSQL raises an error when a uuid column is compared with other text. */
export function requireUuid(id: string): string {
  return requireFound(z.guid().safeParse(id).data);
}

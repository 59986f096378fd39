import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';

function getSubmittedFields(request: FastifyRequest): [string, unknown][] {
  return typeof request.body === 'object' ? Object.entries(request.body ?? {}) : [];
}

export function registerErrorPages(server: FastifyInstance): void {
  server.setNotFoundHandler((_request, reply) =>
    reply.code(404).view('error', { statusCode: 404, submittedFields: [] }),
  );

  server.setErrorHandler((error: FastifyError, request, reply) => {
    const statusCode = error.statusCode ?? 500;
    if (statusCode >= 500) request.log.error({ err: error }, 'Console request failed');
    // The page repeats the submitted fields, because the form may need the database to render.
    return reply.code(statusCode).view('error', {
      statusCode,
      isSubmission: request.method === 'POST',
      submittedFields: getSubmittedFields(request),
    });
  });
}

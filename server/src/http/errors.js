import { ValidationError } from 'yup';

import { invalid, Refusal } from './refusal.js';

const refusalFor = error => {
  if (error instanceof Refusal) return error;
  if (error instanceof ValidationError) return invalid(error.inner[0].path, error.inner[0].message);
  // What Fastify and its plugins turn away before a route runs.
  if (error.statusCode === 413) return new Refusal('too_large');
  if ([403, 404, 414].includes(error.statusCode)) return new Refusal('not_found');
  return error.statusCode >= 400 && error.statusCode < 500 ? new Refusal('unreadable') : null;
};

/** The one place where an error becomes a reply. */
export const createErrorHandler = log => (error, request, reply) => {
  const refusal = refusalFor(error);
  if (!refusal) log(`${request.method} ${request.routeOptions.url} failed`, error);
  const { status, code, message, field, details, retryAfter } =
    refusal ?? new Refusal('server_error');
  if (retryAfter) reply.header('retry-after', retryAfter);
  reply.code(status).type('application/json').send({ error: { code, message, field, details } });
};

export const notFoundHandler = async () => {
  throw new Refusal('not_found');
};

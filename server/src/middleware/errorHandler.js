import { isTransientDatabaseError } from '../database/errors.js';
import { createProblem, Problem } from '../problems/index.js';
import { MAX_LARGE_BODY_BYTES } from './validation.js';

// The statuses of the errors that Express, its body parser and the OpenAPI validator raise.
const PROBLEM_CODES_BY_STATUS = {
  400: 'VALIDATION_FAILED',
  401: 'UNAUTHENTICATED',
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_ALLOWED',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

function toProblem(error) {
  if (error instanceof Problem) {
    return error;
  }
  if (error.status === 413) {
    // Only the JSON parser reports its limit; any other 413 is an upload.
    const limitBytes = error.limit ?? MAX_LARGE_BODY_BYTES;
    const detail = `The body must be at most ${limitBytes / 1024} kB`;
    return createProblem('PAYLOAD_TOO_LARGE', { detail, limitBytes });
  }
  if (error.status >= 400 && error.status < 500) {
    const code = PROBLEM_CODES_BY_STATUS[error.status] ?? 'VALIDATION_FAILED';
    return createProblem(code, { detail: error.message });
  }
  return createProblem(isTransientDatabaseError(error) ? 'SERVICE_UNAVAILABLE' : 'INTERNAL_ERROR');
}

/** Converts any error to a problem, logs the unexpected ones, and responds with `sendProblem`. */
export function createErrorHandler({ logger }, sendProblem) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const problem = toProblem(error);
    if (problem.status >= 500) {
      logger.error({ err: error }, problem.title);
    }
    sendProblem({ request, response, problem });
  };
}

export function sendProblemJson({ response, problem }) {
  response.status(problem.status).type('application/problem+json').json(problem);
}

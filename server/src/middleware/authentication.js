import { authenticateToken } from '../features/auth/service.js';
import { createProblem } from '../problems/index.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Sets `request.user` to the caller, or null. The OpenAPI validator decides whether null is a 401. */
export function createUserLoader(context) {
  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    request.user = token ? await authenticateToken(context, { token }) : null;
    next();
  };
}

export function requireProfile(request, _response, next) {
  const operation = request.openapi.schema;
  // Only public operations override the document's security requirement.
  const isProfileOptional = operation.security || operation['x-allows-new-account'];
  if (!isProfileOptional && request.user.status !== 'active') {
    throw createProblem('PROFILE_REQUIRED');
  }
  next();
}

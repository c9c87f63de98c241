import { isUtf8 } from 'node:buffer';
import querystring from 'node:querystring';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { createProblem } from '../problems/index.js';
import { isDate, isInstant, isStorableText, isTimeZone, isUuid } from '../utils/formats.js';

const MAX_BODY_BYTES = 100 * 1024;
export const MAX_LARGE_BODY_BYTES = 2 * 1024 * 1024;
const MAX_NESTING_DEPTH = 10;
// PostgreSQL raises an error when float arithmetic underflows, as in radians(5e-324).
const MIN_MAGNITUDE = 1e-100;

/** Express query parser. An empty parameter, as from a cleared search field, reads as absent. */
export function parseQuery(queryString) {
  const entries = Object.entries(querystring.parse(queryString));
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

export function createBodyParser({ features }) {
  const router = express.Router();
  for (const path of features.flatMap((feature) => feature.largeBodyPaths ?? [])) {
    router.use(path, express.json({ limit: MAX_LARGE_BODY_BYTES }));
  }
  return router.use(express.json({ limit: MAX_BODY_BYTES }));
}

function assertStorable(value, depth = 0) {
  if (typeof value === 'string' && !isStorableText(value)) {
    const detail = 'Text must not contain NUL characters or lone surrogates';
    throw createProblem('VALIDATION_FAILED', { detail });
  }
  // The validator coerces "1e400" to Infinity and then skips its range checks.
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw createProblem('VALIDATION_FAILED', { detail: 'Numbers must be finite' });
  }
  if (typeof value === 'number' && value !== 0 && Math.abs(value) < MIN_MAGNITUDE) {
    const detail = `Numbers must be 0 or have a magnitude of at least ${MIN_MAGNITUDE}`;
    throw createProblem('VALIDATION_FAILED', { detail });
  }
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (depth >= MAX_NESTING_DEPTH) {
    const detail = `The body must not be nested more than ${MAX_NESTING_DEPTH} levels deep`;
    throw createProblem('VALIDATION_FAILED', { detail });
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorable(key);
    assertStorable(child, depth + 1);
  }
}

function isUtf8Url(url) {
  const escapeSequences = url.match(/(%[0-9a-f]{2})+/gi) ?? [];
  return escapeSequences.every((text) => isUtf8(Buffer.from(text.replaceAll('%', ''), 'hex')));
}

function rejectUnstorableInput(request, _response, next) {
  // The query parser would replace invalid bytes with U+FFFD.
  if (!isUtf8Url(request.url)) {
    throw createProblem('VALIDATION_FAILED', { detail: 'The URL must be percent-encoded UTF-8' });
  }
  assertStorable(request.openapi.pathParams);
  assertStorable(request.query);
  assertStorable(request.body);
  next();
}

// The validator reports a multipart body that cannot be parsed as a 500.
function convertMultipartError(error, request, _response, next) {
  const isParseError =
    error instanceof OpenApiValidator.error.InternalServerError && request.is('multipart');
  next(isParseError ? createProblem('VALIDATION_FAILED', { detail: error.message }) : error);
}

/** Checks the route, the token requirement and the input against the OpenAPI document. */
export function createRequestValidator({ config }) {
  const validateOperation = OpenApiValidator.middleware({
    apiSpec: config.apiSpec,
    validateSecurity: { handlers: { bearerAuth: (request) => request.user !== null } },
    // The library's own uuid and date formats accept values that PostgreSQL or Date rejects.
    ajvFormats: ['email', 'uri'],
    formats: {
      uuid: { type: 'string', validate: isUuid },
      date: { type: 'string', validate: isDate },
      'date-time': { type: 'string', validate: isInstant },
      'time-zone': { type: 'string', validate: isTimeZone },
    },
    fileUploader: {
      limits: {
        files: 1,
        fileSize: MAX_LARGE_BODY_BYTES,
        fields: 10,
        fieldSize: MAX_LARGE_BODY_BYTES,
      },
    },
  });
  return [validateOperation, convertMultipartError, rejectUnstorableInput];
}

import { createProblem } from '../problems/index.js';
import { isUuid } from '../utils/formats.js';

/** A commander argument parser. */
export function parseIdArgument(text) {
  if (!isUuid(text)) {
    throw createProblem('VALIDATION_FAILED', { detail: `id must be a UUID, received "${text}"` });
  }
  return text;
}

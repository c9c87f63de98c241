export * from './generatedApi';
export { getErrorMessage } from './errorMessage';
export { createIdempotencyKey } from './idempotencyKey';
export { definePagedEndpoint, getPagedItems } from './paging';

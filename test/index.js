export { createFakeApiServer, createPage, createProblemResponse } from './fakeApiServer';
export { createFakeServices } from './fakeServices';
export { createTestPlayerSummary, createTestUser } from './fixtures/users';
export { createTestEnvironment } from './testEnvironment';
export { renderApp, renderWithProviders } from './renderWithProviders';

import fs from 'node:fs';
import path from 'node:path';
import { AxiosError } from 'axios';
import YAML from 'yaml';

const contract = YAML.parse(
  fs.readFileSync(path.join(__dirname, '../server/openapi.yaml'), 'utf8'),
  { maxAliasCount: -1 },
);

// Routes with no path parameter come first, so that `/a/b` wins over `/a/{id}`.
const routes = Object.entries(contract.paths)
  .sort(([firstPath], [secondPath]) => firstPath.includes('{') - secondPath.includes('{'))
  .flatMap(([pathTemplate, pathItem]) =>
    Object.entries(pathItem).map(([method, { operationId }]) => ({
      method,
      operationId,
      pattern: new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
  );

class ProblemResponse {
  constructor(problem) {
    this.problem = problem;
  }
}

export function createProblemResponse(status, code, extraFields) {
  return new ProblemResponse({ ...extraFields, title: code, status, code });
}

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

function findRoute({ method, url }) {
  return routes.find((route) => route.method === method && route.pattern.test(url));
}

function parseRequest(route, { url, params = {}, data, headers }) {
  const pathParams = Object.entries(route.pattern.exec(url).groups ?? {});
  return {
    params: Object.fromEntries(
      pathParams.map(([name, value]) => [name, decodeURIComponent(value)]),
    ),
    // axios leaves null and undefined out of the query string.
    query: Object.fromEntries(
      Object.entries(params).filter(([, value]) => value !== null && value !== undefined),
    ),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers: headers.toJSON(),
  };
}

/**
 * An in-memory server with the routes of openapi.yaml and no business rules. `responses` maps an
 * operationId to a body, a problem response, or a function of the request that returns either.
 * A write with no response succeeds with no body; a read with none fails with 501.
 */
export function createFakeApiServer(initialResponses) {
  const responses = { ...initialResponses };
  const receivedRequests = [];
  let isOffline = false;

  function resolveResponse(config) {
    const route = findRoute(config);
    if (!route) {
      return createProblemResponse(404, 'UNKNOWN_ROUTE');
    }
    const request = parseRequest(route, config);
    receivedRequests.push({ operationId: route.operationId, request });
    const response = responses[route.operationId];
    if (response === undefined && route.method === 'get') {
      return createProblemResponse(501, 'MISSING_TEST_RESPONSE');
    }
    return typeof response === 'function' ? response(request) : response;
  }

  async function handleAxiosRequest(config) {
    if (isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = await resolveResponse(config);
    if (response instanceof ProblemResponse) {
      const { problem } = response;
      const httpResponse = { status: problem.status, data: problem, headers: {} };
      throw new AxiosError(problem.code, AxiosError.ERR_BAD_RESPONSE, config, null, httpResponse);
    }
    return { status: 200, data: JSON.stringify(response ?? ''), headers: {}, config };
  }

  return {
    handleAxiosRequest,
    getRequests: (operationId) =>
      receivedRequests
        .filter((entry) => entry.operationId === operationId)
        .map(({ request }) => request),
    listRequestedOperationIds: () => receivedRequests.map(({ operationId }) => operationId),
    setResponse(operationId, response) {
      responses[operationId] = response;
    },
    setOffline(shouldBeOffline) {
      isOffline = shouldBeOffline;
    },
  };
}

export const JSON_TYPE = 'application/json';
export const MULTIPART_TYPE = 'multipart/form-data';

// What UTF-8 would be for U+D83D if it allowed surrogates. encodeURIComponent throws on one.
const ENCODED_LONE_SURROGATE = '%ED%A0%BD';

function encodeUrlValue(value) {
  const text = String(value);
  return text.isWellFormed() ? encodeURIComponent(text) : ENCODED_LONE_SURROGATE;
}

function buildUrlPath({ operation, path, query = {} }) {
  const pathname = operation.pathTemplate.replace(/{(\w+)}/g, (_, name) =>
    encodeUrlValue(path[name]),
  );
  const pairs = Object.entries(query).flatMap(([name, values = []]) =>
    [values].flat().map((value) => `${name}=${encodeUrlValue(value)}`),
  );
  return `${pathname}?${pairs.join('&')}`;
}

// JSON.stringify writes Infinity as null. JSON.parse reads 1e999 as Infinity.
function encodeJson(value) {
  const text = JSON.stringify(value, (_, child) => (child === Infinity ? 'Infinity' : child));
  return text.replaceAll('"Infinity"', '1e999');
}

function encodeForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (value !== undefined) {
      form.append(name, value instanceof Blob ? value : encodeJson(value));
    }
  }
  return form;
}

function encodeBody({ body, mediaType }) {
  if (body === undefined || body instanceof Blob) {
    return body;
  }
  return mediaType === MULTIPART_TYPE
    ? encodeForm(body)
    : new Blob([encodeJson(body)], { type: mediaType });
}

/**
 * Sends `{ operation, user, path, query, header, mediaType, body }` to the server at `url`, and
 * returns `{ status, mediaType, body }`. A Blob body is sent as it is, with its own type.
 */
export async function sendRequest({ url }, request) {
  const response = await fetch(url + buildUrlPath(request), {
    method: request.operation.method,
    headers: { Authorization: `Bearer ${request.user.token}`, ...request.header },
    body: encodeBody(request),
  });
  const mediaType = response.headers.get('Content-Type')?.split(';')[0];
  const body = await (mediaType?.endsWith('json') ? response.json() : response.text());
  return { status: response.status, mediaType, body };
}

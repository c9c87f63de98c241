import { inspect } from 'node:util';
import { MAX_LARGE_BODY_BYTES } from '../../../src/middleware/validation.js';
import { listBoundaryValues, listInvalidValues } from './schemaValues.js';
import { JSON_TYPE } from './sendRequest.js';

// A mutation is a valid request with one value replaced, and a `label` that names the change.

const NESTING_DEPTH = 20_000;

export function formatValue(value) {
  return inspect(value, { maxStringLength: 40, maxArrayLength: 4, breakLength: Infinity });
}

/** Returns a `{ label, value }` for each replacement of `value` itself or of a value inside it. */
function replaceValues({ schema, value, label }, listValues) {
  const replaceChild = (childSchema, key, buildParent) =>
    replaceValues(
      { schema: childSchema, value: value[key], label: `${label}.${key}` },
      listValues,
    ).map((child) => ({ label: child.label, value: buildParent(child.value) }));

  const replacements = listValues(schema, value).map((replacement) => ({
    label: `${label} = ${formatValue(replacement)}`,
    value: replacement,
  }));
  if (value && schema.items) {
    replacements.push(...replaceChild(schema.items, 0, (item) => [item, ...value.slice(1)]));
  }
  if (value && schema.properties) {
    for (const [key, propertySchema] of Object.entries(schema.properties)) {
      replacements.push(
        ...replaceChild(propertySchema, key, (child) => ({ ...value, [key]: child })),
      );
    }
  }
  return replacements;
}

function mutateBody(request, listValues) {
  const schema = request.operation.content[request.mediaType]?.schema;
  const bodies = schema
    ? replaceValues({ schema, value: request.body, label: 'body' }, listValues)
    : [];
  return bodies.map(({ label, value }) => ({ ...request, label, body: value }));
}

function mutateParameters(request, listValues) {
  return request.operation.parameters.flatMap((parameter) =>
    listValues(parameter)
      // An empty parameter reads as absent, and an HTTP client sends only ASCII in a header.
      .filter((value) => value !== '' && (parameter.in !== 'header' || /^[!-~]+$/.test(value)))
      .map((value) => ({
        ...request,
        label: `${parameter.in}.${parameter.name} = ${formatValue(value)}`,
        [parameter.in]: { ...request[parameter.in], [parameter.name]: value },
      })),
  );
}

function listInvalidParameterValues({ schema, required, in: location }) {
  // A parameter is sent as text, so only a parameter that is not a string can have a wrong type.
  const values = listInvalidValues(schema).filter(
    (value) => typeof value === 'string' || (typeof value === 'number' && schema.type !== 'string'),
  );
  if (location === 'query') {
    const repeatedValue = ['1', '1'];
    values.push(repeatedValue, ...(required ? [undefined] : []));
  }
  return values;
}

function omitEachKey(object, keys) {
  return keys
    .filter((key) => object && key in object)
    .map((key) => ({ ...object, [key]: undefined }));
}

function listMalformedBodyRequests(request) {
  if (!request.operation.content[request.mediaType]) {
    return [];
  }
  const json = JSON.stringify(request.body);
  const createBlob = (text, type = JSON_TYPE) => new Blob([text], { type });
  const addProperty = (valueJson) => createBlob(`${json.slice(0, -1)},"extra":${valueJson}}`);
  const bodies = {
    'truncated JSON': createBlob(json.slice(0, -1)),
    'oversized body': addProperty(`"${'a'.repeat(MAX_LARGE_BODY_BYTES)}"`),
    'deeply nested body': addProperty('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
    'unsupported media type': createBlob(json, 'text/plain'),
    'unsupported charset': createBlob(json, `${JSON_TYPE}; charset=ebcdic`),
    'multipart body with no boundary': createBlob(json, 'multipart/form-data'),
  };
  return Object.entries(bodies).map(([label, body]) => ({ ...request, label, body }));
}

/** The mutations of `request` that the server must refuse. */
export function listInvalidRequests(request) {
  return [
    ...mutateParameters(request, listInvalidParameterValues),
    ...mutateBody(request, (schema, value) => [
      ...listInvalidValues(schema, value),
      ...omitEachKey(value, schema.required ?? []),
    ]),
    ...listMalformedBodyRequests(request),
  ];
}

/** The mutations of `request` that the server may accept or refuse. */
export function listBoundaryRequests(request) {
  const listValues = (schema, value) => [
    ...listBoundaryValues(schema, value),
    ...omitEachKey(value, Object.keys(schema.properties ?? {})),
    ...(schema.format === 'uuid' ? [request.user.id] : []),
  ];
  return [
    ...mutateParameters(request, ({ schema }) => listValues(schema)),
    ...mutateBody(request, listValues),
    ...(request.body ? [{ ...request, label: 'no body', body: undefined }] : []),
  ];
}

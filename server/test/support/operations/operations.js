import { joinOpenApiFragments } from '../../../scripts/joinOpenApiFragments.js';

const apiSpec = joinOpenApiFragments();

function mergeSchemas(first, second) {
  return {
    ...first,
    ...second,
    properties: { ...first.properties, ...second.properties },
    required: [...(first.required ?? []), ...(second.required ?? [])],
  };
}

/** Returns `node` with every `$ref` inlined and every `allOf` merged. */
function resolveNode(node) {
  if (Array.isArray(node)) {
    return node.map(resolveNode);
  }
  if (typeof node !== 'object' || node === null) {
    return node;
  }
  const { $ref, allOf = [], ...fields } = node;
  if ($ref) {
    const [section, name] = $ref.split('/').slice(-2);
    return resolveNode(apiSpec.components[section][name]);
  }
  const entries = Object.entries(fields).map(([key, child]) => [key, resolveNode(child)]);
  return resolveNode(allOf).reduce(mergeSchemas, Object.fromEntries(entries));
}

/** Every operation of the OpenAPI document. `content` maps a media type to its `{ schema }`. */
export const operations = Object.entries(apiSpec.paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, parameters = [], requestBody = {} }]) => ({
    operationId,
    method: method.toUpperCase(),
    pathTemplate,
    parameters: resolveNode(parameters),
    content: resolveNode(requestBody).content ?? {},
  })),
);

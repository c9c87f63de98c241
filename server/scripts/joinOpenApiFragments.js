import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';

const FRAGMENT_DIRECTORY = new URL('../openapi/', import.meta.url);
const BASE_FILE_NAME = 'base.yaml';

function readFragment(fileName) {
  return parse(readFileSync(new URL(fileName, FRAGMENT_DIRECTORY), 'utf8'));
}

function addUniqueEntry(target, { key, value, location }) {
  if (key in target) {
    throw new Error(`${location} defines ${key}, which another fragment already defines`);
  }
  target[key] = value;
}

// Clients send `+ , : ' ( )` unescaped in a query value, which the validator refuses by default.
function allowReservedCharacters(parameter) {
  return parameter.in === 'query' ? { ...parameter, allowReserved: true } : parameter;
}

function addPaths(document, paths, fileName) {
  for (const [path, { parameters = [], ...operations }] of Object.entries(paths)) {
    document.paths[path] ??= {};
    for (const [method, operation] of Object.entries(operations)) {
      // Two fragments can share a path, so its parameters move into each operation.
      const allParameters = [...parameters, ...(operation.parameters ?? [])];
      const value = {
        ...operation,
        ...(allParameters.length > 0 && { parameters: allParameters.map(allowReservedCharacters) }),
        responses: { ...operation.responses, default: { $ref: '#/components/responses/Problem' } },
      };
      addUniqueEntry(document.paths[path], { key: method, value, location: `${fileName} ${path}` });
    }
  }
}

function addComponents(document, components, fileName) {
  for (const [section, entries] of Object.entries(components)) {
    document.components[section] ??= {};
    for (const [key, value] of Object.entries(entries)) {
      addUniqueEntry(document.components[section], { key, value, location: fileName });
    }
  }
}

/** Joins base.yaml and the per-feature fragments into one OpenAPI document. */
export function joinOpenApiFragments() {
  const document = readFragment(BASE_FILE_NAME);
  const fileNames = readdirSync(FRAGMENT_DIRECTORY).filter((name) => name !== BASE_FILE_NAME);
  for (const fileName of fileNames.sort()) {
    const { paths = {}, components = {} } = readFragment(fileName);
    addPaths(document, paths, fileName);
    addComponents(document, components, fileName);
  }
  // The JSON round trip gives each use of a YAML anchor its own object.
  return JSON.parse(JSON.stringify(document));
}

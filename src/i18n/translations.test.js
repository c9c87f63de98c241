import { problemCatalog } from '../../server/src/problems/index';
import { featureLocales } from '../features/registry';
import { buildResources } from '.';

/** Returns `{ 'namespace.path.to.key': text }`. */
function flattenTexts(texts, keyPrefix = '') {
  return Object.assign(
    {},
    ...Object.entries(texts).map(([key, value]) =>
      typeof value === 'string'
        ? { [keyPrefix + key]: value }
        : flattenTexts(value, `${keyPrefix}${key}.`),
    ),
  );
}

// A plural form may spell its number out, so `count` is not compared.
function listVariables(text = '') {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishTexts = flattenTexts(buildResources(featureLocales, 'en'));
const spanishTexts = flattenTexts(buildResources(featureLocales, 'es'));

test('Spanish has every English key', () => {
  expect(Object.keys(englishTexts).filter((key) => !(key in spanishTexts))).toEqual([]);
});

test('English has every Spanish key', () => {
  expect(Object.keys(spanishTexts).filter((key) => !(key in englishTexts))).toEqual([]);
});

test('each text has the same variables in both languages', () => {
  const mismatchedKeys = Object.keys(englishTexts).filter(
    (key) => listVariables(englishTexts[key]).join() !== listVariables(spanishTexts[key]).join(),
  );
  expect(mismatchedKeys).toEqual([]);
});

test('every problem code of the server has a translation', () => {
  expect(
    Object.keys(problemCatalog).filter(
      (code) => !englishTexts[`errors.${code}`] && !englishTexts[`errors.${code}_other`],
    ),
  ).toEqual([]);
});

test('no problem code is translated in two namespaces', () => {
  const codes = Object.keys(englishTexts).flatMap(
    (key) => key.match(/^\w+\.errors\.(\w+)$/)?.[1] ?? [],
  );
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

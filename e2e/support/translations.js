import fs from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { PROJECT_DIRECTORY } from './paths';

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');

// The namespace is the feature's directory, or the directory under i18n/locales.
function getNamespace(localePath) {
  return path
    .dirname(localePath)
    .split(path.sep)
    .findLast((name) => name !== 'locales');
}

/** Returns the app's `t` function for `language`, to find controls by their translated names. */
export async function createTranslator(language) {
  const namespaces = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => path.basename(filePath) === `${language}.json`)
    .map((filePath) => [
      getNamespace(filePath),
      JSON.parse(fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8')),
    ]);
  return i18next.createInstance().init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    fallbackNS: 'common',
    interpolation: { escapeValue: false },
  });
}

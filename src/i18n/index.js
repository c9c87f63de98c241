// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import appEn from './locales/app/en.json';
import appEs from './locales/app/es.json';
import commonEn from './locales/common/en.json';
import commonEs from './locales/common/es.json';

export const LANGUAGES = ['en', 'es'];

const sharedLocales = {
  app: { en: appEn, es: appEs },
  common: { en: commonEn, es: commonEs },
};

function getSystemLanguage() {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}

/** Returns one language's namespaces, plus `errors`, which joins the `errors` of all of them. */
export function buildResources(featureLocales, language) {
  const namespaces = Object.entries({ ...sharedLocales, ...featureLocales }).map(
    ([name, locales]) => [name, locales[language]],
  );
  const errors = Object.assign({}, ...namespaces.map(([, texts]) => texts.errors));
  return { ...Object.fromEntries(namespaces), errors };
}

export function initializeI18n(featureLocales) {
  i18next.use(initReactI18next).init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, buildResources(featureLocales, language)]),
    ),
    lng: getSystemLanguage(),
    fallbackLng: 'en',
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
}

import i18next from 'i18next';
import { selectLanguage } from '../store/preferencesSlice';

export function syncLanguageWithStore(store) {
  return store.subscribe(() => {
    const language = selectLanguage(store.getState());
    if (language && language !== i18next.language) {
      i18next.changeLanguage(language);
    }
  });
}

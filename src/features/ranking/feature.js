import en from './locales/en.json';
import es from './locales/es.json';

export const rankingFeature = { locales: { en, es } };

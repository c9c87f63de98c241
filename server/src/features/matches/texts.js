export const MATCH_TEXTS = {
  en: {
    formats: { bo3: 'Best of 3', bo5: 'Best of 5' },
    unknownPlace: 'Place to be agreed',
    formatCalendarTitle: (name) => `Tennis with ${name}`,
    pageTitle: 'A tennis match on Volea',
    pageDescription: 'Open the app to see who plays, when, and how it ends.',
  },
  es: {
    formats: { bo3: 'Al mejor de 3', bo5: 'Al mejor de 5' },
    unknownPlace: 'Lugar por decidir',
    formatCalendarTitle: (name) => `Tenis con ${name}`,
    pageTitle: 'Un partido de tenis en Volea',
    pageDescription: 'Abre la app para ver quién juega, cuándo y cómo acaba.',
  },
};

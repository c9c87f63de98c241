export const pageTexts = {
  en: {
    openApp: 'Open in the app',
    getApp: "Don't have Volea yet?",
    privacy: 'Privacy',
    terms: 'Terms',
    otherLocale: { code: 'es', name: 'Español' },
    notFound: {
      title: "We can't find that page",
      description: 'Check that the link is complete, or ask for a new one.',
    },
    rateLimited: { title: 'Too many tries', description: 'Wait a minute and open the link again.' },
    unavailable: {
      title: "Volea isn't answering",
      description: 'The problem is on our side. Try again in a moment.',
    },
  },
  es: {
    openApp: 'Abrir en la app',
    getApp: '¿Aún no tienes Volea?',
    privacy: 'Privacidad',
    terms: 'Condiciones',
    otherLocale: { code: 'en', name: 'English' },
    notFound: {
      title: 'No encontramos esa página',
      description: 'Comprueba que el enlace está completo o pide uno nuevo.',
    },
    rateLimited: {
      title: 'Demasiados intentos',
      description: 'Espera un minuto y vuelve a abrir el enlace.',
    },
    unavailable: {
      title: 'Volea no responde',
      description: 'El problema es nuestro. Vuelve a intentarlo en un momento.',
    },
  },
};

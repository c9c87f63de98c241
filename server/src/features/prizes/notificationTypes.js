const TEXTS = {
  en: (prizeTitle) => ({
    title: 'You unlocked a prize',
    body: `${prizeTitle}. See how to claim it.`,
  }),
  es: (prizeTitle) => ({
    title: 'Has desbloqueado un premio',
    body: `${prizeTitle}. Mira cómo canjearlo.`,
  }),
};

export const prizeNotificationTypes = {
  prizeUnlocked: {
    category: 'resultValidated',
    tab: 'Profile',
    render: ({ data, locale }) => ({ ...TEXTS[locale](data.title), link: '/trophies' }),
  },
};

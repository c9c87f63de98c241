import { defineClubNotification } from '../clubs/clubNotification.js';

export const clubRequestNotificationTypes = {
  clubRequestApproved: defineClubNotification({
    getLink: ({ clubId }) => `/clubs/${clubId}/admin`,
    en: ({ clubName }) => ({
      title: `${clubName} is on Volea`,
      body: 'Your request was approved. Add your courts and register your members.',
    }),
    es: ({ clubName }) => ({
      title: `${clubName} ya está en Volea`,
      body: 'Hemos aprobado tu solicitud. Añade las pistas y da de alta a los socios.',
    }),
  }),
  clubRequestRejected: defineClubNotification({
    getLink: () => '/club-access',
    en: ({ clubName }) => ({
      title: `Your request for ${clubName} wasn't approved`,
      body: 'See the details and ask again.',
    }),
    es: ({ clubName }) => ({
      title: `No hemos aprobado tu solicitud para ${clubName}`,
      body: 'Consulta los detalles y vuelve a solicitarlo.',
    }),
  }),
};

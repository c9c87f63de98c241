import { defineClubNotification } from '../clubs/clubNotification.js';

export const memberNotificationTypes = {
  memberAdded: defineClubNotification({
    getLink: ({ clubId }) => `/clubs/${clubId}`,
    en: ({ clubName, actorName }) => ({
      title: `Welcome to ${clubName}`,
      body: `${actorName} added you as a member. You can now book its courts.`,
    }),
    es: ({ clubName, actorName }) => ({
      title: `Te damos la bienvenida a ${clubName}`,
      body: `${actorName} te ha dado de alta. Ya puedes reservar sus pistas.`,
    }),
  }),
  memberRemoved: defineClubNotification({
    en: ({ clubName }) => ({
      title: `You're no longer a member of ${clubName}`,
      body: 'The club removed you and cancelled any upcoming bookings.',
    }),
    es: ({ clubName }) => ({
      title: `Ya no formas parte de ${clubName}`,
      body: 'El club te ha dado de baja y ha cancelado tus próximas reservas.',
    }),
  }),
  adminGranted: defineClubNotification({
    getLink: ({ clubId }) => `/clubs/${clubId}/admin`,
    en: ({ clubName }) => ({
      title: `You're now an admin of ${clubName}`,
      body: 'You can manage its members, courts and events.',
    }),
    es: ({ clubName }) => ({
      title: `Ya administras ${clubName}`,
      body: 'Puedes gestionar sus socios, pistas y eventos.',
    }),
  }),
  adminRevoked: defineClubNotification({
    en: ({ clubName }) => ({
      title: `You're no longer an admin of ${clubName}`,
      body: "You're still a member, and your bookings stay.",
    }),
    es: ({ clubName }) => ({
      title: `Ya no administras ${clubName}`,
      body: 'Sigues en el club y conservas tus reservas.',
    }),
  }),
};

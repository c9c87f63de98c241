import { defineClubNotification } from '../clubs/clubNotification.js';

export const joinRequestNotificationTypes = {
  joinRequested: defineClubNotification({
    getLink: ({ clubId }) => `/clubs/${clubId}/members?segment=requests`,
    en: ({ clubName, actorName }) => ({
      title: `${actorName} wants to join ${clubName}`,
      body: 'Review the requests that are waiting for you.',
    }),
    es: ({ clubName, actorName }) => ({
      title: `${actorName} quiere unirse a ${clubName}`,
      body: 'Revisa las solicitudes pendientes.',
    }),
  }),
  joinRejected: defineClubNotification({
    en: ({ clubName }) => ({
      title: `${clubName} didn't approve your request`,
      body: "If you're a member, ask the club for a personal invitation.",
    }),
    es: ({ clubName }) => ({
      title: `${clubName} no ha aprobado tu solicitud`,
      body: 'Si perteneces al club, pide una invitación personal.',
    }),
  }),
};

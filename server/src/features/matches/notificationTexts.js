/** Per locale and notification type, a function from `{ name, when, place }` to the text. */
export const NOTIFICATION_TEXTS = {
  en: {
    invitation: ({ name, when, place }) => ({
      title: `${name} challenges you`,
      body: `${when} · ${place}`,
      acceptTitle: 'Accept',
    }),
    playedMatchInvitation: ({ name, when }) => ({
      title: `Did you play ${name}?`,
      body: `Confirm the match of ${when} so that it counts.`,
      acceptTitle: 'Yes, we played',
    }),
    matchAccepted: ({ name, when, place }) => ({
      title: `${name} accepted your invitation`,
      body: `${when} · ${place}`,
    }),
    playedMatchAccepted: ({ name, when }) => ({
      title: `${name} confirmed that you played`,
      body: `Enter the result of ${when}.`,
    }),
    matchDeclined: ({ name, when }) => ({
      title: `${name} declined your invitation`,
      body: `The match of ${when} is off.`,
    }),
    matchCancelled: ({ name, when }) => ({
      title: `${name} cancelled the match`,
      body: `The match of ${when} is off.`,
    }),
    invitationExpired: ({ when }) => ({
      title: 'Your invitation expired',
      body: `Nobody accepted the match of ${when}.`,
    }),
    matchProposal: ({ name, when, place }) => ({
      title: `${name} proposes a change`,
      body: `${when} · ${place}`,
      acceptTitle: 'Accept',
    }),
    proposalAccepted: ({ name, when, place }) => ({
      title: `${name} accepted your change`,
      body: `${when} · ${place}`,
    }),
    proposalDeclined: ({ name, when }) => ({
      title: `${name} declined your change`,
      body: `The match stays on ${when}.`,
    }),
    matchCourtBooked: ({ name, when, place }) => ({
      title: `${name} booked a court`,
      body: `${when} · ${place}`,
    }),
    matchCourtCancelled: ({ when }) => ({
      title: 'Your match has no court now',
      body: `The booking for ${when} was cancelled. Agree on another place.`,
    }),
    matchCourtReleased: ({ when }) => ({
      title: 'The court was released',
      body: `The invitation for ${when} had no answer 2 hours before the start.`,
    }),
  },
  es: {
    invitation: ({ name, when, place }) => ({
      title: `${name} te reta a un partido`,
      body: `${when} · ${place}`,
      acceptTitle: 'Aceptar',
    }),
    playedMatchInvitation: ({ name, when }) => ({
      title: `¿Jugaste con ${name}?`,
      body: `Confirma el partido del ${when} para que cuente.`,
      acceptTitle: 'Sí, jugamos',
    }),
    matchAccepted: ({ name, when, place }) => ({
      title: `${name} ha aceptado tu invitación`,
      body: `${when} · ${place}`,
    }),
    playedMatchAccepted: ({ name, when }) => ({
      title: `${name} ha confirmado que jugasteis`,
      body: `Anota el resultado del ${when}.`,
    }),
    matchDeclined: ({ name, when }) => ({
      title: `${name} ha rechazado tu invitación`,
      body: `El partido del ${when} queda anulado.`,
    }),
    matchCancelled: ({ name, when }) => ({
      title: `${name} ha cancelado el partido`,
      body: `El partido del ${when} queda anulado.`,
    }),
    invitationExpired: ({ when }) => ({
      title: 'Tu invitación ha caducado',
      body: `Nadie aceptó el partido del ${when}.`,
    }),
    matchProposal: ({ name, when, place }) => ({
      title: `${name} propone un cambio`,
      body: `${when} · ${place}`,
      acceptTitle: 'Aceptar',
    }),
    proposalAccepted: ({ name, when, place }) => ({
      title: `${name} ha aceptado tu cambio`,
      body: `${when} · ${place}`,
    }),
    proposalDeclined: ({ name, when }) => ({
      title: `${name} ha rechazado tu cambio`,
      body: `El partido se mantiene el ${when}.`,
    }),
    matchCourtBooked: ({ name, when, place }) => ({
      title: `${name} ha reservado pista`,
      body: `${when} · ${place}`,
    }),
    matchCourtCancelled: ({ when }) => ({
      title: 'Tu partido se ha quedado sin pista',
      body: `Se ha cancelado la reserva del ${when}. Acordad otro lugar.`,
    }),
    matchCourtReleased: ({ when }) => ({
      title: 'La pista ha quedado libre',
      body: `La invitación del ${when} seguía sin respuesta 2 horas antes de empezar.`,
    }),
  },
};

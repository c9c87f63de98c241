export const INVITE_PAGE_TEXTS = {
  en: {
    formatUpcomingTitle: (name) => `${name} invites you to play tennis`,
    formatPlayedTitle: (name) => `Did you play tennis with ${name}?`,
    formatExpiry: (dateTime) =>
      `The first to accept plays. The invitation works until ${dateTime}.`,
    badge: 'Match invitation',
    noteLabel: 'Note',
    codeLabel: 'Invite code',
    codeHint: 'New to Volea? Install the app and enter this code when you set up your profile.',
    ownInviteHint: 'Is this your own invitation? Send this link to the friend you want to play.',
    problems: {
      unknown: {
        title: 'We can’t find this invitation',
        description: 'Check that the link is complete, or ask your friend to send it again.',
      },
      used: {
        title: 'This invitation is already taken',
        description:
          'If you accepted it, the match is in the app. If not, ask your friend for a new link.',
      },
      cancelled: {
        title: 'This invitation was cancelled',
        description: 'The match is off. Open Volea to organize another one.',
      },
      expired: {
        title: 'This invitation has expired',
        description: 'Ask your friend for a new link, or open Volea and send them yours.',
      },
    },
  },
  es: {
    formatUpcomingTitle: (name) => `${name} te invita a jugar al tenis`,
    formatPlayedTitle: (name) => `¿Jugaste al tenis con ${name}?`,
    formatExpiry: (dateTime) =>
      `Juega quien acepte primero. La invitación vale hasta el ${dateTime}.`,
    badge: 'Invitación a un partido',
    noteLabel: 'Nota',
    codeLabel: 'Código de invitación',
    codeHint: '¿Aún no usas Volea? Instala la app y escribe este código al crear tu perfil.',
    ownInviteHint:
      '¿La invitación es tuya? Envía este enlace a la persona con la que quieres jugar.',
    problems: {
      unknown: {
        title: 'No encontramos esta invitación',
        description: 'Comprueba que el enlace está completo o pide que te lo envíen de nuevo.',
      },
      used: {
        title: 'Esta invitación ya está aceptada',
        description: 'Si la aceptaste tú, el partido está en la app. Si no, pide un enlace nuevo.',
      },
      cancelled: {
        title: 'Esta invitación se ha cancelado',
        description: 'El partido no se juega. Abre Volea para organizar otro.',
      },
      expired: {
        title: 'Esta invitación ha caducado',
        description: 'Pide un enlace nuevo o abre Volea y envía tú uno.',
      },
    },
  },
};

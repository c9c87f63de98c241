export const CLUB_INVITE_PAGE_TEXTS = {
  en: {
    formatTitle: (clubName) => `Join ${clubName} on Volea`,
    formatExpiry: (when) => `This invitation is just for you. It works once, until ${when}.`,
    description: 'Book courts from your phone and keep up with club events.',
    approvalNote: 'The club approves each request to join.',
    badges: { personal: 'Personal invitation', club: 'Club invitation' },
    formatRecipient: (listedName) => `For ${listedName}`,
    problems: {
      CLUB_INVITE_NOT_FOUND: {
        title: 'We can’t find this club code',
        description: 'Check that the link is complete. The club may also have replaced it.',
      },
      CLUB_INVITE_USED: {
        title: 'This invitation was already used',
        description: 'If it was you, the club is in the app. If not, ask the club for a new one.',
      },
      CLUB_INVITE_EXPIRED: {
        title: 'This club invitation has expired',
        description: 'Ask the club to renew it, and this same link will work again.',
      },
      CLUB_INVITE_REVOKED: {
        title: 'This invitation was withdrawn',
        description: 'If you’re a member, ask the club for a new one.',
      },
    },
  },
  es: {
    formatTitle: (clubName) => `Únete a ${clubName} en Volea`,
    formatExpiry: (when) => `Esta invitación es solo para ti. Sirve una vez, hasta el ${when}.`,
    description: 'Reserva pista desde el móvil y entérate de los eventos del club.',
    approvalNote: 'El club aprueba cada solicitud.',
    badges: { personal: 'Invitación personal', club: 'Invitación de club' },
    formatRecipient: (listedName) => `Para ${listedName}`,
    problems: {
      CLUB_INVITE_NOT_FOUND: {
        title: 'No encontramos este código de club',
        description: 'Comprueba que el enlace esté completo. Puede que el club lo haya cambiado.',
      },
      CLUB_INVITE_USED: {
        title: 'Esta invitación ya se ha usado',
        description: 'Si fuiste tú, el club ya está en la app. Si no, pide otra al club.',
      },
      CLUB_INVITE_EXPIRED: {
        title: 'Esta invitación de club ha caducado',
        description: 'Pide al club que la renueve y este mismo enlace volverá a funcionar.',
      },
      CLUB_INVITE_REVOKED: {
        title: 'Esta invitación se ha anulado',
        description: 'Si perteneces al club, pide una nueva.',
      },
    },
  },
};

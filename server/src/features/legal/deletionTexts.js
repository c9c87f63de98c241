export const deletionTexts = {
  en: {
    title: 'Delete your account',
    description:
      'You can delete your Volea account yourself. It takes effect at once and cannot be undone.',
    sections: [
      {
        heading: 'How to do it',
        paragraphs: [
          'In the app, open Profile, then Settings, then Delete account.',
          'If you no longer have that phone, sign in on another one with your passkey or recovery code.',
        ],
      },
      {
        heading: 'What goes',
        paragraphs: [
          'Your profile, passkeys, sessions, friends, blocks, comments, match notes, trophies, prizes, saved events, bookings, club memberships, requests and notifications. Your name disappears from other players’ notifications.',
          'Your invitations and your matches with no result are cancelled.',
        ],
      },
      {
        heading: 'What stays',
        paragraphs: [
          'Past matches stay in your opponents’ history with their date, place and score, under “Deleted player”. A result that is waiting for confirmation keeps its 72 hours, and the Volea team settles a disputed one.',
          'A club that you manage keeps its courts, members and events. Reports that you sent stay open, without your name or your words.',
        ],
      },
    ],
  },
  es: {
    title: 'Eliminar tu cuenta',
    description:
      'Puedes eliminar tu cuenta de Volea cuando quieras. El efecto es inmediato y no se puede deshacer.',
    sections: [
      {
        heading: 'Cómo hacerlo',
        paragraphs: [
          'En la app, abre Perfil, luego Ajustes y luego Eliminar cuenta.',
          'Si ya no tienes ese teléfono, entra desde otro con tu llave de acceso o tu código de recuperación.',
        ],
      },
      {
        heading: 'Qué se borra',
        paragraphs: [
          'Tu perfil, llaves de acceso, sesiones, amigos, bloqueos, comentarios, notas de partidos, trofeos, premios, eventos guardados, reservas, altas en clubes, solicitudes y notificaciones. Tu nombre desaparece de las notificaciones de otros jugadores.',
          'Se cancelan tus invitaciones y tus partidos sin resultado.',
        ],
      },
      {
        heading: 'Qué se conserva',
        paragraphs: [
          'Los partidos pasados quedan en el historial de tus rivales con su fecha, lugar y resultado, como «Jugador eliminado». Un resultado pendiente de confirmar mantiene sus 72 horas y el equipo de Volea resuelve los que estén en disputa.',
          'Un club que administres conserva sus pistas, socios y eventos. Las denuncias que enviaste siguen abiertas, sin tu nombre ni tu texto.',
        ],
      },
    ],
  },
};

export const termsTexts = {
  en: {
    title: 'Terms of use',
    description:
      'Volea helps you find tennis opponents, record results and book club courts. By using it you accept these terms.',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'You sign in with a passkey. Keep your recovery code somewhere safe: we have no email address or phone number with which to restore your access.',
          'An account is for one person. Use a name that your opponents will recognize, and never someone else’s.',
        ],
      },
      {
        heading: 'Fair play',
        paragraphs: [
          'Record only matches that you played, with their real score. A result counts when your opponent confirms it, or after 72 hours with no answer. After three disputes, the Volea team decides.',
          'Points and trophies have no cash value. Each prize says how to claim it and can be withdrawn.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Harassment, threats, hateful or sexual content, spam and scams are not tolerated in profiles, comments or events.',
          'What you write stays yours. You let us store it and show it in Volea to the people it is meant for.',
          'You can block any player, and report a player, a comment or an event. The Volea team can remove content and suspend accounts that break these terms.',
        ],
      },
      {
        heading: 'Matches, clubs and events',
        paragraphs: [
          'You arrange and play matches at your own risk. We do not check who players are, so meet new opponents at a public court.',
          'Each club answers for its courts, member list, fees and events. Volea takes no payments. Sign-up links lead to sites that we do not run.',
        ],
      },
      {
        heading: 'Availability',
        paragraphs: [
          'Volea can be interrupted or changed. Your phone may delay notifications while the app is closed, so open it to check anything that matters.',
        ],
      },
      {
        heading: 'Leaving',
        paragraphs: ['You can delete your account at any time in Settings.'],
      },
    ],
  },
  es: {
    title: 'Condiciones de uso',
    description:
      'Volea te ayuda a encontrar rivales de tenis, anotar resultados y reservar pistas. Al usarla aceptas estas condiciones.',
    sections: [
      {
        heading: 'Tu cuenta',
        paragraphs: [
          'Entras con una llave de acceso. Guarda bien tu código de recuperación: no tenemos un correo ni un teléfono con los que devolverte el acceso.',
          'Cada cuenta es de una sola persona. Usa un nombre que tus rivales reconozcan, nunca el de otra persona.',
        ],
      },
      {
        heading: 'Juego limpio',
        paragraphs: [
          'Anota solo los partidos que hayas jugado, con su resultado real. Un resultado cuenta cuando tu rival lo confirma o tras 72 horas sin respuesta. Tras tres desacuerdos decide el equipo de Volea.',
          'Los puntos y los trofeos no tienen valor económico. Cada premio indica cómo pedirlo y puede retirarse.',
        ],
      },
      {
        heading: 'Lo que publicas',
        paragraphs: [
          'No toleramos acoso, amenazas, contenido sexual o de odio, spam ni estafas en perfiles, comentarios o eventos.',
          'Lo que escribes sigue siendo tuyo. Nos permites guardarlo y mostrarlo en Volea a las personas a las que va dirigido.',
          'Puedes bloquear a cualquier jugador y denunciar un perfil, un comentario o un evento. El equipo de Volea puede retirar contenido y suspender las cuentas que incumplan estas condiciones.',
        ],
      },
      {
        heading: 'Partidos, clubes y eventos',
        paragraphs: [
          'Organizas y juegas los partidos bajo tu responsabilidad. No comprobamos la identidad de los jugadores: queda con rivales nuevos en una pista pública.',
          'Cada club responde de sus pistas, su lista de socios, sus tarifas y sus eventos. Volea no gestiona pagos. Los enlaces de inscripción llevan a sitios ajenos.',
        ],
      },
      {
        heading: 'Disponibilidad',
        paragraphs: [
          'Volea puede interrumpirse o cambiar. Tu teléfono puede retrasar los avisos con la app cerrada: ábrela para comprobar lo importante.',
        ],
      },
      {
        heading: 'Darte de baja',
        paragraphs: ['Puedes eliminar tu cuenta cuando quieras desde Ajustes.'],
      },
    ],
  },
};

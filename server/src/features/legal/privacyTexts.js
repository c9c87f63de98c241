export const privacyTexts = {
  en: {
    title: 'Privacy',
    description:
      'Volea stores what it needs to arrange your tennis. It shows no ads and never reads your GPS position or your contacts.',
    sections: [
      {
        heading: 'What we store',
        paragraphs: [
          'Your profile: name, description, city, search radius, level, racquet, surface and weekly availability. Your location is the centre of the city that you choose.',
          'Your activity: matches, results, points, trophies, prizes, friends, comments, blocks, reports, saved events, club memberships, bookings and the day of your last visit. A request for club access also holds the contact details that you type.',
          'For sign-in and notifications: the public key of your passkey, your sessions, language, time zone and notification settings. Your fingerprint or face never leaves your phone.',
          'A club can upload the names and member numbers of its members in order to invite them. Other columns of its list are not kept.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'Signed-in players see your profile, stats, trophies and confirmed results. Friends also see your accepted matches and the events that you save.',
          'Comments are read by the two players and their friends. The place and note of a match are seen only by its players and by whoever holds its unused invite link, which also shows your name. An open match shows its time and city to nearby players of your level.',
          'The admins of your club see your membership and bookings. The Volea team sees reports, disputes, club requests and who has unlocked a prize.',
        ],
      },
      {
        heading: 'Other services',
        paragraphs: [
          'Maps come from Mapbox, which receives your IP address and the area shown. Its telemetry is off.',
          'If the app fails, a crash report goes to Sentry with your account id, phone model and the place in the code. It has none of your messages.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Notifications are kept for 90 days, and a session ends after 90 days without use. To limit abuse, sign-ins and invite code look-ups are briefly counted by IP address. Server logs hold your account id and the kind of request, not its content.',
          'The rest stays until you delete it or your account. Your phone keeps a copy of recent lists for offline use, which signing out erases.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'You can edit your profile, delete your comments, block players, turn off each kind of notification and delete your account, all in the app. Past scores stay in your opponents’ history under “Deleted player”.',
        ],
      },
    ],
  },
  es: {
    title: 'Privacidad',
    description:
      'Volea guarda lo necesario para organizar tu tenis. No muestra anuncios y nunca lee tu posición GPS ni tus contactos.',
    sections: [
      {
        heading: 'Qué guardamos',
        paragraphs: [
          'Tu perfil: nombre, descripción, ciudad, radio de búsqueda, nivel, raqueta, superficie y disponibilidad semanal. Tu ubicación es el centro de la ciudad que eliges.',
          'Tu actividad: partidos, resultados, puntos, trofeos, premios, amigos, comentarios, bloqueos, denuncias, eventos guardados, clubes, reservas y el día de tu última visita. Una solicitud de acceso para un club incluye además los datos de contacto que escribes.',
          'Para el acceso y los avisos: la clave pública de tu llave de acceso, tus sesiones, idioma, zona horaria y ajustes de notificaciones. Tu huella o tu cara nunca salen de tu teléfono.',
          'Un club puede subir los nombres y números de sus socios para invitarlos. Las demás columnas de su lista no se guardan.',
        ],
      },
      {
        heading: 'Quién lo ve',
        paragraphs: [
          'Los jugadores con cuenta ven tu perfil, estadísticas, trofeos y resultados confirmados. Tus amigos ven también tus partidos aceptados y los eventos que guardas.',
          'Los comentarios los leen los dos jugadores y sus amigos. El lugar y la nota de un partido solo los ven sus jugadores y quien tenga su enlace de invitación sin usar, que también muestra tu nombre. Un partido abierto muestra su hora y ciudad a jugadores cercanos de tu nivel.',
          'Los administradores de tu club ven tu ficha de socio y tus reservas. El equipo de Volea ve las denuncias, los resultados en disputa, las solicitudes de clubes y quién ha desbloqueado un premio.',
        ],
      },
      {
        heading: 'Otros servicios',
        paragraphs: [
          'Los mapas son de Mapbox, que recibe tu dirección IP y la zona mostrada. Su telemetría está desactivada.',
          'Si la app falla, se envía a Sentry un informe con el identificador de tu cuenta, el modelo de teléfono y el punto del código. No incluye tus mensajes.',
        ],
      },
      {
        heading: 'Cuánto tiempo lo guardamos',
        paragraphs: [
          'Las notificaciones se guardan 90 días y una sesión caduca tras 90 días sin uso. Para evitar abusos, los accesos y las consultas de códigos se cuentan brevemente por dirección IP. Los registros del servidor contienen el identificador de tu cuenta y el tipo de petición, no su contenido.',
          'Lo demás se conserva hasta que lo borres o elimines tu cuenta. Tu teléfono guarda una copia de las listas recientes para usarlas sin conexión, que se borra al cerrar sesión.',
        ],
      },
      {
        heading: 'Tus opciones',
        paragraphs: [
          'Desde la app puedes editar tu perfil, borrar tus comentarios, bloquear jugadores, desactivar cada tipo de aviso y eliminar tu cuenta. Los resultados pasados quedan en el historial de tus rivales como «Jugador eliminado».',
        ],
      },
    ],
  },
};

const TEXTS = {
  en: {
    formatRequestTitle: (name) => `${name} wants to be your friend`,
    requestBody: "Friends follow each other's matches and can comment on them.",
    accept: 'Accept',
    formatAcceptedTitle: (name) => `${name} accepted your friend request`,
    acceptedBody: 'How about a match?',
  },
  es: {
    formatRequestTitle: (name) => `${name} te ha enviado una solicitud de amistad`,
    requestBody: 'Podréis seguir y comentar vuestros partidos.',
    accept: 'Aceptar',
    formatAcceptedTitle: (name) => `${name} ha aceptado tu solicitud de amistad`,
    acceptedBody: '¿Qué tal un partido?',
  },
};

function renderFriendRequest({ data, actorName, locale }) {
  const texts = TEXTS[locale];
  return {
    title: texts.formatRequestTitle(actorName),
    body: texts.requestBody,
    link: '/friends',
    actions: [{ id: 'accept', title: texts.accept, path: `/friends/${data.requesterId}/accept` }],
  };
}

function renderFriendAccepted({ data, actorName, locale }) {
  const texts = TEXTS[locale];
  return {
    title: texts.formatAcceptedTitle(actorName),
    body: texts.acceptedBody,
    link: `/players/${data.friendId}`,
  };
}

export const friendNotificationTypes = {
  friendRequest: { category: 'friend', tab: 'Profile', render: renderFriendRequest },
  friendAccepted: { category: 'friend', tab: 'Profile', render: renderFriendAccepted },
};

const TITLE_FORMATTERS = {
  en: (name) => `${name} commented on the match`,
  es: (name) => `${name} ha comentado el partido`,
};

function renderComment({ data, actorName, locale }) {
  return {
    title: TITLE_FORMATTERS[locale](actorName),
    body: data.text,
    link: `/m/${data.matchId}`,
  };
}

export const commentNotificationTypes = {
  comment: { category: 'comment', tab: 'Matches', render: renderComment },
};

import { formatScore } from './scoreText.js';

// In `data`, `sets` and `isWin` are from the recipient's side.

const VALIDATION_TITLES = {
  en: {
    opponent: 'Result confirmed',
    timeout: 'Counted automatically',
    operator: 'Result settled',
  },
  es: {
    opponent: 'Resultado confirmado',
    timeout: 'Confirmado automáticamente',
    operator: 'Resultado resuelto',
  },
};

const TEXTS = {
  en: {
    confirmAction: 'Confirm',
    resultToValidate: ({ actorName, score, isWin }) => ({
      title: `${actorName} entered your result`,
      body: `You ${isWin ? 'won' : 'lost'} ${score}. Is that right? With no answer in 72 hours, it counts anyway.`,
    }),
    dispute: ({ actorName, score, requiresOperator }) => ({
      title: `${actorName} disputes the result`,
      body: [
        score ? `They say it was ${score} from your side.` : "They say you didn't play or finish.",
        requiresOperator ? 'The Volea team will settle it.' : 'Open the match to sort it out.',
      ].join(' '),
    }),
    resultValidated: ({ actorName, score, isWin, points, source }) => ({
      title: `${VALIDATION_TITLES.en[source]}: +${points} points`,
      body: `Your ${score} ${isWin ? 'win over' : 'loss to'} ${actorName} now counts.`,
    }),
    notPlayedReport: ({ actorName }) => ({
      title: `${actorName} says you didn't play or finish`,
      body: 'If you did, enter the result within 72 hours. Otherwise the match is cancelled.',
    }),
    unplayedMatchCancelled: ({ actorName }) => ({
      title: 'Match cancelled',
      body: `Your match with ${actorName} has no result, so nobody gets points.`,
    }),
  },
  es: {
    confirmAction: 'Confirmar',
    resultToValidate: ({ actorName, score, isWin }) => ({
      title: `${actorName} ha anotado vuestro resultado`,
      body: `${isWin ? 'Ganaste' : 'Perdiste'} ${score}. ¿Es correcto? Si no respondes en 72 horas, cuenta igualmente.`,
    }),
    dispute: ({ actorName, score, requiresOperator }) => ({
      title: `${actorName} no está de acuerdo con el resultado`,
      body: [
        score ? `Dice que tu marcador fue ${score}.` : 'Dice que no jugasteis o no terminasteis.',
        requiresOperator ? 'Lo resolverá el equipo de Volea.' : 'Abre el partido para resolverlo.',
      ].join(' '),
    }),
    resultValidated: ({ actorName, score, isWin, points, source }) => ({
      title: `${VALIDATION_TITLES.es[source]}: +${points} puntos`,
      body: `Tu ${isWin ? 'victoria' : 'derrota'} por ${score} contra ${actorName} ya cuenta.`,
    }),
    notPlayedReport: ({ actorName }) => ({
      title: `${actorName} dice que no jugasteis o no terminasteis`,
      body: 'Si lo hicisteis, anota el resultado antes de 72 horas. Si no, el partido se cancela.',
    }),
    unplayedMatchCancelled: ({ actorName }) => ({
      title: 'Partido cancelado',
      body: `Tu partido con ${actorName} no tiene resultado, así que nadie suma puntos.`,
    }),
  },
};

function renderMatchNotification(type, { data, actorName, locale }) {
  const score = data.sets && formatScore(data.sets);
  return { ...TEXTS[locale][type]({ ...data, actorName, score }), link: `/m/${data.matchId}` };
}

function renderResultToValidate({ data, actorName, locale }) {
  return {
    ...renderMatchNotification('resultToValidate', { data, actorName, locale }),
    link: `/m/${data.matchId}/validate`,
    actions: [
      {
        id: 'confirm',
        title: TEXTS[locale].confirmAction,
        path: `/matches/${data.matchId}/validate`,
        body: { decision: 'confirm', resultVersion: data.resultVersion },
      },
    ],
  };
}

function defineType(type, category) {
  return { category, tab: 'Matches', render: (params) => renderMatchNotification(type, params) };
}

export const resultNotificationTypes = {
  resultToValidate: { category: 'resultToValidate', tab: 'Home', render: renderResultToValidate },
  dispute: defineType('dispute', 'dispute'),
  resultValidated: defineType('resultValidated', 'resultValidated'),
  notPlayedReport: defineType('notPlayedReport', 'matchUpdate'),
  unplayedMatchCancelled: defineType('unplayedMatchCancelled', 'matchUpdate'),
};

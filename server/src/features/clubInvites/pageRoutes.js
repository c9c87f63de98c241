import { Router } from 'express';
import { createCodeLookupLimiter } from '../../middleware/rateLimits.js';
import { getPageLocale, renderPage } from '../../pages/renderPage.js';
import { problemCatalog } from '../../problems/index.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatInviteCode } from '../../utils/inviteCode.js';
import { INVITE_PAGE_TEXTS } from '../invites/pageTexts.js';
import { lookUpInvite } from './inviteLookup.js';
import { CLUB_INVITE_PAGE_TEXTS } from './pageTexts.js';

const INVITE_TEMPLATE = new URL('../invites/invitePage.eta', import.meta.url);

function buildInvitePage(invite, locale) {
  const { kind, code, clubName, city, listedName, expiresAt, timeZone } = invite;
  const texts = CLUB_INVITE_PAGE_TEXTS[locale];
  const title = texts.formatTitle(clubName);
  return {
    title,
    description: texts.description,
    appPath: `/c/${code}`,
    cover: { surface: 'clay', badge: texts.badges[kind], heading: title },
    template: INVITE_TEMPLATE,
    data: {
      details: [
        { label: texts.labels.listedName, value: listedName },
        { label: texts.labels.club, value: clubName },
        { label: texts.labels.city, value: city },
      ].filter(({ value }) => value),
      code: formatInviteCode(code),
      codeLabel: INVITE_PAGE_TEXTS[locale].labels.code,
      codeHint: INVITE_PAGE_TEXTS[locale].codeHint,
      expiry: expiresAt
        ? texts.formatExpiry(formatDateTime(expiresAt, { locale, timeZone }))
        : texts.approvalNote,
    },
  };
}

function buildProblemPage(problemCode, locale) {
  const texts = CLUB_INVITE_PAGE_TEXTS[locale].problems[problemCode];
  const { status } = problemCatalog[problemCode];
  return { ...texts, status, appPath: '/clubs', cover: { surface: 'hard', heading: texts.title } };
}

export function createClubInvitePageRouter(context) {
  const router = Router();

  router.get('/c/:code', createCodeLookupLimiter(context), async (request, response) => {
    const locale = getPageLocale(request);
    const { invite, problemCode } = await lookUpInvite(context, { code: request.params.code });
    const page = problemCode
      ? buildProblemPage(problemCode, locale)
      : buildInvitePage(invite, locale);
    await renderPage(context, { request, response, ...page });
  });

  return router;
}

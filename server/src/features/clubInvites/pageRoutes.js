import { Router } from 'express';
import { createCodeLookupLimiter } from '../../middleware/rateLimits.js';
import { getPageLocale, renderPage } from '../../pages/renderPage.js';
import { problemCatalog } from '../../problems/index.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatInviteCode } from '../../utils/inviteCode.js';
import { INVITE_PAGE_TEXTS } from '../invites/pageTexts.js';
import { lookUpInvite } from './inviteLookup.js';
import { CLUB_INVITE_PAGE_TEXTS } from './pageTexts.js';

const INVITE_TEMPLATE = new URL('./clubInvitePage.eta', import.meta.url);

function buildInvitePage(invite, locale) {
  const { kind, code, clubName, city, listedName, expiresAt, timeZone } = invite;
  const texts = CLUB_INVITE_PAGE_TEXTS[locale];
  const title = texts.formatTitle(clubName);
  return {
    title,
    description: texts.description,
    appPath: `/c/${code}`,
    cover: {
      surface: 'clay',
      badge: texts.badges[kind],
      heading: title,
      subheading: listedName ? texts.formatRecipient(listedName) : city,
    },
    template: INVITE_TEMPLATE,
    data: {
      code: formatInviteCode(code),
      codeLabel: INVITE_PAGE_TEXTS[locale].codeLabel,
      codeHint: INVITE_PAGE_TEXTS[locale].codeHint,
      conditions: expiresAt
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

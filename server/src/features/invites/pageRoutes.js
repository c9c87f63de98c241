import { Router } from 'express';
import { createCodeLookupLimiter } from '../../middleware/rateLimits.js';
import { getPageLocale, renderPage } from '../../pages/renderPage.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatInviteCode } from '../../utils/inviteCode.js';
import { getInviteCodeExpiry } from '../matches/invitationRules.js';
import { MATCH_TEXTS } from '../matches/texts.js';
import { INVITE_PAGE_TEXTS } from './pageTexts.js';
import { findInvite } from './service.js';

const INVITE_TEMPLATE = new URL('./invitePage.eta', import.meta.url);

const NEXT_APP_PATH_BY_STATUS = {
  unknown: '/enter-code',
  used: '/matches',
  cancelled: '/schedule',
  expired: '/schedule',
};

function buildInvitePage({ match, locale, now }) {
  const texts = INVITE_PAGE_TEXTS[locale];
  const { formats, unknownPlace } = MATCH_TEXTS[locale];
  const dateOptions = { locale, timeZone: match.creatorTimeZone };
  const dateTime = formatDateTime(match.scheduledAt, dateOptions);
  const description = `${dateTime} · ${match.place ?? unknownPlace}`;
  const formatTitle = match.scheduledAt > now ? texts.formatUpcomingTitle : texts.formatPlayedTitle;
  const title = formatTitle(match.creator.displayName);

  return {
    title,
    description,
    appPath: `/i/${match.inviteCode}`,
    cover: {
      surface: match.surface,
      badge: texts.badge,
      heading: title,
      subheading: `${description} · ${formats[match.format]}`,
    },
    template: INVITE_TEMPLATE,
    data: {
      texts,
      note: match.note,
      code: formatInviteCode(match.inviteCode),
      expiry: texts.formatExpiry(formatDateTime(getInviteCodeExpiry(match), dateOptions)),
    },
  };
}

function buildProblemPage({ status, locale }) {
  const { title, description } = INVITE_PAGE_TEXTS[locale].problems[status];
  return {
    status: status === 'unknown' ? 404 : 410,
    title,
    description,
    appPath: NEXT_APP_PATH_BY_STATUS[status],
    cover: { surface: 'hard', heading: title },
  };
}

export function createInvitePageRouter(context) {
  const router = Router();

  router.get('/i/:code', createCodeLookupLimiter(context), async (request, response) => {
    const locale = getPageLocale(request);
    const { status, match } = await findInvite(context, { code: request.params.code });
    const page =
      status === 'valid'
        ? buildInvitePage({ match, locale, now: context.clock.now() })
        : buildProblemPage({ status, locale });
    await renderPage(context, { request, response, ...page });
  });

  return router;
}

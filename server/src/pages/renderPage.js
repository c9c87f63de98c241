import { readFileSync } from 'node:fs';
import { Eta } from 'eta';
import { memoize } from '../utils/memoize.js';
import { pageTexts } from './pageTexts.js';

const LAYOUT_TEMPLATE = new URL('./layout.eta', import.meta.url);
const LOCALES = Object.keys(pageTexts);

const eta = new Eta();
const compileTemplate = memoize((href) => eta.compile(readFileSync(new URL(href), 'utf8')));

function renderTemplate(template, data) {
  return eta.render(compileTemplate(template.href), data);
}

/** The `lang` query parameter, or else the browser's preference, or else English. */
export function getPageLocale(request) {
  const { lang } = request.query;
  return LOCALES.includes(lang) ? lang : request.acceptsLanguages(...LOCALES) || 'en';
}

/**
 * Sends a public page in the app's style.
 *
 * @param {object} page
 * @param {string} page.title For the browser tab and link previews.
 * @param {string} page.description For link previews, and the card's text with no `template`.
 * @param {URL} [page.template] An Eta file that fills the card; it receives `data` and `locale`.
 * @param {string} [page.appPath] Adds "Open in the app", for this path, and the store links.
 * @param {object} [page.cover] `{ surface, badge, heading, subheading }`, each optional.
 */
export function renderPage({ config }, page) {
  const { request, response, status = 200, template, data, title, description, appPath } = page;
  const locale = getPageLocale(request);
  const html = renderTemplate(LAYOUT_TEMPLATE, {
    locale,
    title,
    description,
    texts: pageTexts[locale],
    cover: { heading: title, ...page.cover },
    content: template && renderTemplate(template, { ...data, locale }),
    appUrl: appPath && `volea:/${appPath}`,
    pageUrl: config.publicUrl + request.path,
    publicUrl: config.publicUrl,
    appStoreUrl: config.appStoreUrl,
    playStoreUrl: config.playStoreUrl,
  });
  response.status(status).vary('Accept-Language').type('html').send(html);
}

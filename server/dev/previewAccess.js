import cors from 'cors';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

// The preview's stand-in for the in-app browser is an iframe.
function allowFraming(_request, response, next) {
  response.removeHeader('X-Frame-Options');
  response.removeHeader('Content-Security-Policy');
  next();
}

/** Lets the browser preview, which is served from another local port, use this server. */
export const previewAccessMiddleware = [
  cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 3600 }),
  allowFraming,
];

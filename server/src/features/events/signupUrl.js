// A colon followed by a digit starts a port ("club.example:8443"), so it does not end a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
// Excludes IP addresses, which is what URL makes of a phone number ("600123456").
const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z][a-z\d-]+\.?$/;
const WEB_PROTOCOLS = ['http:', 'https:'];

/**
 * Returns `text` as an absolute http or https URL, or null when it is not a web address.
 * Text without a scheme gets https.
 */
export function parseSignupUrl(text) {
  const trimmedText = text.trim();
  const url = URL.parse(SCHEME_PATTERN.test(trimmedText) ? trimmedText : `https://${trimmedText}`);
  if (
    !url ||
    !WEB_PROTOCOLS.includes(url.protocol) ||
    !TOP_LEVEL_DOMAIN_PATTERN.test(url.hostname)
  ) {
    return null;
  }
  // An email address parses as credentials, which can also disguise the real host.
  return url.username || url.password ? null : url.href;
}

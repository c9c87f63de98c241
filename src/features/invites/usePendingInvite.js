import { usePendingLink } from '../../hooks';

const PATH_PREFIXES = { match: '/i/', club: '/c/' };

export function getInvitePath({ kind, code }) {
  return PATH_PREFIXES[kind] + code;
}

/** Returns the `{ kind, code }` of the invite that opens after sign-in and setup, or null. */
export function usePendingInvite() {
  const [path] = (usePendingLink() ?? '').split('?');
  const kind = Object.keys(PATH_PREFIXES).find((key) => path.startsWith(PATH_PREFIXES[key]));
  return kind ? { kind, code: path.slice(PATH_PREFIXES[kind].length) } : null;
}

import { bookingProblems } from './bookings.js';
import { clubProblems } from './clubs.js';
import { commonProblems } from './common.js';
import { eventProblems } from './events.js';
import { matchProblems } from './matches.js';
import { playerProblems } from './players.js';
import { resultProblems } from './results.js';
import { socialProblems } from './social.js';

export const problemCatalog = {
  ...commonProblems,
  ...playerProblems,
  ...matchProblems,
  ...resultProblems,
  ...clubProblems,
  ...bookingProblems,
  ...eventProblems,
  ...socialProblems,
};

/** An expected failure, sent to the client as RFC 9457 problem JSON. */
export class Problem extends Error {
  constructor({ code, status, title, extra }) {
    super(extra.detail ?? title);
    this.name = 'Problem';
    this.code = code;
    this.status = status;
    this.title = title;
    this.extra = extra;
  }

  toJSON() {
    return { ...this.extra, title: this.title, status: this.status, code: this.code };
  }
}

/** `extra` holds `detail` and any further fields of the response body. */
export function createProblem(code, extra = {}) {
  const definition = problemCatalog[code];
  if (!definition) {
    throw new Error(`code must be in the problem catalog, received ${code}`);
  }
  return new Problem({ code, ...definition, extra });
}

import { splitNameWords } from '../members/nameMatching.js';
import { MAX_LEADING_ROWS } from './limits.js';

const MAX_HEADING_LENGTH = 80;

const PERSON =
  '(members?|membership|players?|students?|soci[oa]s?|miembros?|jugador(es|a)?|alumn[oa]s?|abonad[oa]s?)( as?)?';
const OF_PERSON = `( (del? |de la |of )?${PERSON})`;
const NUMBER = '(n|n o|no|nr|nro|num|numero|number|id|cod|codigo|code|carnet?)';
const NAME = '(names?|nombres?|nom)';
const GIVEN_NAME = '((first|given|fore) ?names?|first|nombre de pila|primer nombre)';
const SURNAME = '((last|family|sur) ?names?|last|apellidos?|cognoms?)';
const AND = ' ?(y |and |i )?';

/** The first pattern that matches a whole heading, as lower-case unaccented words, gives its kind. */
const HEADING_PATTERNS = Object.entries({
  name: `(${PERSON} ?)?${NAME}${OF_PERSON}?`,
  givenName: `(${PERSON} )?${GIVEN_NAME}`,
  middleName: 'middle ?names?|segundo nombre',
  surname: `(${PERSON} |primer |first |1(er| er|o)? )?${SURNAME}( ?1o?)?${OF_PERSON}?`,
  secondSurname: `(segundo|second|2(o|do|nd)?) ${SURNAME}|${SURNAME} ?2o?`,
  fullName: `(${PERSON} )?(full ?name|display ?name|nombre ?completo|${NAME}${AND}${SURNAME}|${SURNAME}${AND}(${NAME}|${GIVEN_NAME}))${OF_PERSON}?`,
  memberNumber: `${PERSON} ?${NUMBER}|${NUMBER} ?(del? )?${PERSON}`,
  // The cells below these two decide whether they hold names, member numbers or neither.
  number: NUMBER,
  person: PERSON,
}).map(([kind, pattern]) => ({ kind, pattern: new RegExp(`^(${pattern})$`) }));

const NAME_KINDS = ['fullName', 'name', 'givenName', 'surname', 'person'];

export function getHeadingKind(cell) {
  if (cell.length > MAX_HEADING_LENGTH) {
    return null;
  }
  const heading = splitNameWords(cell.replace(/\(.*\)/, '')).join(' ');
  return HEADING_PATTERNS.find(({ pattern }) => pattern.test(heading))?.kind ?? null;
}

/**
 * Finds the first row at the top that has a name heading and the most known headings.
 *
 * @returns {{ rowIndex: number, kinds: string[] } | null}
 */
export function findHeader(rows) {
  const headers = rows
    .slice(0, MAX_LEADING_ROWS)
    .map(({ cells }, rowIndex) => ({ rowIndex, kinds: cells.map(getHeadingKind).filter(Boolean) }))
    .filter(({ kinds }) => kinds.some((kind) => NAME_KINDS.includes(kind)));
  const explicitHeaders = headers.filter(({ kinds }) => kinds.some((kind) => kind !== 'person'));
  if (explicitHeaders.length > 0) {
    return explicitHeaders.sort((first, second) => second.kinds.length - first.kinds.length)[0];
  }
  // "Socio" below the first row, or in several rows, is a membership type and not a heading.
  return headers.length === 1 && headers[0].rowIndex === 0 ? headers[0] : null;
}

import { extractWords } from '../members/nameMatching.js';
import { MAX_LEADING_ROWS } from './limits.js';

const MAX_HEADING_LENGTH = 80;

const PERSON =
  '(members?|membership|memb?|players?|students?|participante?s?|soci[oa]?s?|miembros?|jugador(es|a)?|alumn[oa]s?|abonad[oa]s?)( as?)?';
const OF_PERSON = `( (del? |de la |of )?${PERSON})`;
const NUMBER = '(n|n o|no|nr|nro|num|numero|number|id|cod|codigo|code|carnet?)';
const NAME = '(names?|nombres?|nom)';
const GIVEN_NAME = '((first|given|christian|fore|f) ?names?|first|nombre de pila|primer nombre)';
const SURNAME = '((last|family|sur|l) ?names?|last|apellidos?|apell?|ape|cognoms?)';
const FIRST = '(first|primero?|paterno|1 ?(er|o|r|st)?)';
const SECOND = '(second|segundo|segon|materno|2 ?(do|o|n|nd)?)';
const AND = ' ?(y |and |i )?';

/** The first pattern that matches a whole heading, as lower-case unaccented words, gives its kind. */
const HEADING_PATTERNS = Object.entries({
  name: `(${PERSON} ?)?${NAME}${OF_PERSON}?`,
  givenName: `(${PERSON} )?${GIVEN_NAME}`,
  middleName: '(middle|second) ?names?|segundo nombre',
  surname: `(${PERSON} |${FIRST} ?)?${SURNAME}( ?${FIRST})?${OF_PERSON}?`,
  secondSurname: `(${SECOND} ?${SURNAME}|${SURNAME} ?${SECOND})${OF_PERSON}?`,
  fullName: `(${PERSON} )?(full ?name|display ?name|nombre ?completo|${NAME}${AND}${SURNAME}|${SURNAME}${AND}(${NAME}|${GIVEN_NAME}))${OF_PERSON}?`,
  memberNumber: `${PERSON} ?${NUMBER}|${NUMBER} ?(del? )?${PERSON}`,
  // The cells below these two decide whether they hold names, member numbers or neither.
  number: NUMBER,
  person: PERSON,
}).map(([kind, pattern]) => ({ kind, pattern: new RegExp(`^(${pattern})$`) }));

const NAME_KINDS = ['fullName', 'name', 'givenName', 'surname', 'person'];

const TITLE_WORDS = [
  'lista de|listado|club de|temporada|socios|miembros|jugadores|alumnos|adultos|infantiles|juveniles',
  'member list|roster|tennis club|members|players|adults|juniors|seniors',
].join('|');
const TITLE_PATTERN = new RegExp(`^#|[:!]$|^lista\\b(?!,)|\\b(${TITLE_WORDS})\\b`, 'i');

/** True for the title of the list or of one of its sections. */
export function isTitleRow({ cells }) {
  const filledCells = cells.filter(Boolean);
  return filledCells.length === 1 && TITLE_PATTERN.test(filledCells[0]);
}

export function getHeadingKind(cell) {
  if (cell.length > MAX_HEADING_LENGTH) {
    return null;
  }
  const heading = extractWords(cell.replace(/\(.*\)/, '')).join(' ');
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
  // Below a row that is not a title, "Socio" is a membership type and not a heading.
  const lastHeader = headers.at(-1);
  return lastHeader && rows.slice(0, lastHeader.rowIndex).every(isTitleRow) ? lastHeader : null;
}

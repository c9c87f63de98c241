import { MAX_LARGE_BODY_BYTES } from '../../../src/middleware/validation.js';

export const UNKNOWN_ID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';

const VALUES_BY_TYPE = { string: 'text', number: 1.5, boolean: true, array: [[]], object: {} };
const UNSTORABLE_TEXTS = ['a\0b', 'a\ud83d'];

const INVALID_VALUES_BY_FORMAT = {
  uuid: ["' OR true --", `${UNKNOWN_ID}0`],
  date: ['2030-02-30', '2030-13-01', '0000-01-01', '275760-09-13', 'infinity'],
  'date-time': [
    '2030-02-30T10:00:00Z',
    '2030-01-12T25:00:00Z',
    '2030-01-12T23:59:60Z',
    '2030-01-12T10:00:00+99:00',
    '0000-01-01T00:00:00Z',
    '+275760-09-13T00:00:00Z',
    'infinity',
  ],
  'time-zone': ['Europe/Atlantis', '+99:00'],
};
const BOUNDARY_VALUES_BY_FORMAT = {
  uuid: [UNKNOWN_ID],
  date: ['1000-01-01', '8999-12-31', '9999-12-31'],
  'date-time': [
    '1000-01-01T00:00:00+14:00',
    '8999-12-31T23:59:59.999999999-14:00',
    '9999-12-31T23:59:59-14:00',
  ],
  'time-zone': ['Etc/GMT-14', 'europe/madrid', 'PST'],
  binary: [
    new Blob(['Name\nAna\0 Soler']),
    new Blob([Buffer.from('\ufeffName\nAna\ud83d Soler', 'utf16le')]),
  ],
};
const INVALID_FILES = [
  'not a file',
  new Blob([]),
  new Blob(['PK\x03\x04 truncated archive']),
  new Blob(['a'.repeat(MAX_LARGE_BODY_BYTES + 1)]),
];

// Blank once cleaned, SQL and LIKE syntax, regular expression syntax, and a key of every object.
const BOUNDARY_TEXTS = [
  '',
  ' ',
  '\x01\u200b\u0301',
  '-.,',
  '\'"%_;:id?$1\\',
  '([{*&|!',
  'constructor',
];
// Each is invalid for some `pattern` and at the boundary of another.
const PATTERN_TEXTS = [' ', '0', '999999999', '9999999999', '00:00', '23:59', '24:00', '24:01'];

const isNumeric = ({ type }) => type === 'integer' || type === 'number';
const matchesPattern = ({ pattern }, text) => new RegExp(pattern).test(text);

function listWrongTypeValues(schema) {
  const entries = Object.entries(VALUES_BY_TYPE).filter(([type]) => type !== schema.type);
  return [...entries.map(([, value]) => value), ...(schema.nullable ? [] : [null])];
}

function listInvalidTexts(schema) {
  return [
    ...UNSTORABLE_TEXTS,
    ...(INVALID_VALUES_BY_FORMAT[schema.format] ?? []),
    ...(schema.enum ? ['constructor'] : []),
    ...(schema.maxLength ? ['a'.repeat(schema.maxLength + 1)] : []),
    ...PATTERN_TEXTS.filter((text) => schema.pattern && !matchesPattern(schema, text)),
  ];
}

function listInvalidNumbers({ minimum, maximum }) {
  const outOfRangeNumbers = [minimum - 1, maximum + 1].filter(Number.isFinite);
  return [...outOfRangeNumbers, 2 ** 31, -(2 ** 63), Number.MAX_VALUE, Infinity];
}

/** Values for `schema` that the server must refuse. `validValue` is undefined for an unused field. */
export function listInvalidValues(schema, validValue) {
  if (schema.format === 'binary') {
    return INVALID_FILES;
  }
  return [
    ...listWrongTypeValues(schema),
    ...(schema.type === 'string' ? listInvalidTexts(schema) : []),
    ...(isNumeric(schema) ? listInvalidNumbers(schema) : []),
    ...(schema.maxItems ? [Array(schema.maxItems + 1).fill(validValue?.[0])] : []),
  ];
}

function listBoundaryTexts(schema) {
  // U+FDFA is 18 characters after Unicode normalization.
  const longTexts = ['🎾', '\ufdfa'].map((text) => text.repeat(schema.maxLength ?? 500));
  const texts = [...BOUNDARY_TEXTS, ...longTexts];
  return schema.pattern
    ? [...texts, ...PATTERN_TEXTS].filter((text) => matchesPattern(schema, text))
    : texts;
}

function listNonNullBoundaryValues(schema, validValue) {
  const { minimum = 1 - 2 ** 31, maximum = 2 ** 31 - 1 } = schema;
  switch (schema.type) {
    case 'string':
      return schema.enum ?? BOUNDARY_VALUES_BY_FORMAT[schema.format] ?? listBoundaryTexts(schema);
    case 'integer':
      return [minimum, maximum];
    case 'number':
      return [minimum, maximum, minimum + 0.5, Number.MIN_VALUE];
    case 'boolean':
      return [true, false];
    case 'array':
      return [[], ...(validValue ? [[...validValue, ...validValue]] : [])];
    default:
      return [{}];
  }
}

/** Extreme values that `schema` mostly allows, so that they reach the handler and its SQL. */
export function listBoundaryValues(schema, validValue) {
  return [...listNonNullBoundaryValues(schema, validValue), ...(schema.nullable ? [null] : [])];
}

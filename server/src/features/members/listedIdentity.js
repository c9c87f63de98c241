import { normalizeSearchText } from '../../utils/text.js';
import { extractWords } from './nameMatching.js';

/** Spreadsheets drop leading zeros, so "0012" and "12" are the same member number. */
function getNumberKey(memberNumber) {
  return memberNumber ? memberNumber.toLowerCase().replace(/^0+(?=.)/, '') : null;
}

/** Keeps the word order: "Ana García López" and "Ana López García" are different people. */
export function getNameKey(name) {
  return extractWords(name).join(' ');
}

function buildListedSearchText({ listedName, memberNumber }) {
  const terms = new Set([listedName, memberNumber, getNumberKey(memberNumber)]);
  return normalizeSearchText([...terms].filter(Boolean).join(' '));
}

/** Serializes entries for jsonb_to_recordset, each with the `searchText` of its name and number. */
export function serializeListedEntries(entries) {
  return JSON.stringify(
    entries.map((entry) => ({ ...entry, searchText: buildListedSearchText(entry) })),
  );
}

/**
 * Recognizes people of the form `{ listedName, memberNumber }`: by number, then by name.
 * People with different numbers are different, whatever their names.
 */
export class IdentityIndex {
  #byNumber = new Map();
  #byName = new Map();
  #unnumberedByName = new Map();

  constructor(people = []) {
    people.forEach((person) => this.addPerson(person));
  }

  addPerson(person) {
    if (person.memberNumber) {
      this.#byNumber.set(getNumberKey(person.memberNumber), person);
    }
    if (person.listedName) {
      const nameKey = getNameKey(person.listedName);
      this.#byName.set(nameKey, person);
      if (!person.memberNumber) {
        this.#unnumberedByName.set(nameKey, person);
      }
    }
  }

  findByNumber(memberNumber) {
    return this.#byNumber.get(getNumberKey(memberNumber));
  }

  findPerson({ listedName, memberNumber }) {
    const peopleByName = memberNumber ? this.#unnumberedByName : this.#byName;
    return this.findByNumber(memberNumber) ?? peopleByName.get(getNameKey(listedName));
  }
}

import { stringify } from 'csv-stringify/sync';
import { extractWords } from './nameMatching.js';

// Excel splits a CSV file at the list separator of the system's region.
const DELIMITERS_BY_LOCALE = { en: ',', es: ';' };
const MAX_FILE_NAME_PREFIX_LENGTH = 60;

export const CSV_LABELS = {
  en: {
    name: 'Name',
    memberNumber: 'Member number',
    displayName: 'Volea profile',
    status: 'Status',
    date: 'Date',
    inviteLink: 'Invite link',
    admin: 'Admin',
    member: 'Joined',
    invited: 'Invited',
    expired: 'Invitation expired',
    exportFile: 'members',
    linksFile: 'invite-links',
  },
  es: {
    name: 'Nombre',
    memberNumber: 'Número de socio',
    displayName: 'Perfil en Volea',
    status: 'Estado',
    date: 'Fecha',
    inviteLink: 'Enlace de invitación',
    admin: 'Administración',
    member: 'De alta',
    invited: 'Invitación pendiente',
    expired: 'Invitación caducada',
    exportFile: 'socios',
    linksFile: 'invitaciones',
  },
};

/** Builds a CSV file that Excel reads as UTF-8, and in which no cell is a formula. */
export function buildCsvFile({ club, nameSuffix, rows, locale, delimiter }) {
  const clubSlug = extractWords(club.name).join('-').slice(0, MAX_FILE_NAME_PREFIX_LENGTH);
  return {
    fileName: `${clubSlug || 'club'}-${nameSuffix}.csv`,
    text: stringify(rows, {
      bom: true,
      delimiter: delimiter ?? DELIMITERS_BY_LOCALE[locale],
      record_delimiter: 'windows',
      escape_formulas: true,
      // Quote the other region's separator too, so that it cannot start a new cell.
      quoted_match: /[,;]/,
    }),
  };
}

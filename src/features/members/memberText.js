import i18next from 'i18next';

import { joinDetails } from '../../utils';

/** The details that tell namesakes apart. */
export function formatLevelAndCity({ level, city }) {
  return joinDetails(level && i18next.t(`common:level.${level}`), city);
}

export function formatMemberNumber(memberNumber) {
  return memberNumber ? i18next.t('members:memberNumber', { memberNumber }) : null;
}

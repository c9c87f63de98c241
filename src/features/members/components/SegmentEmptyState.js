import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

/** The empty state of a Members segment, or of a search for `name` within it. */
export function SegmentEmptyState({ segment, name, onAction }) {
  const { t } = useTranslation('members');
  if (name) {
    return (
      <EmptyState title={t('list.noResultsTitle')} message={t('list.noResultsMessage', { name })} />
    );
  }
  return (
    <EmptyState
      title={t(`empty.${segment}.title`)}
      message={t(`empty.${segment}.message`)}
      action={{ label: t(`empty.${segment}.action`), onPress: onAction }}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';

/** Pages an infinite query that is shown as a section, where `PagedList` cannot scroll. */
export function NextPageButton({ query, label }) {
  const { t } = useTranslation('common');
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label={label ?? t('actions.showMore')}
      variant="text"
      size="medium"
      isPending={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}

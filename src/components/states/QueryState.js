import { ErrorState } from './ErrorState';
import { getQueryStatus } from './getQueryStatus';
import { OfflineBanner } from './OfflineBanner';
import { Skeleton } from './Skeleton';

/**
 * Renders the loading, error, empty or populated state of an RTK Query result. `children` is a
 * function of the data. `isSection` marks a secondary query: compact error, no offline banner.
 */
export function QueryState({
  query,
  skeleton = <Skeleton />,
  isEmpty,
  empty,
  isSection,
  children,
}) {
  const status = getQueryStatus(query);

  if (status === 'loading') {
    return skeleton;
  }
  if (status === 'error') {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isSection} />;
  }
  return (
    <>
      {!isSection && <OfflineBanner query={query} />}
      {isEmpty?.(query.currentData) ? empty : children(query.currentData)}
    </>
  );
}

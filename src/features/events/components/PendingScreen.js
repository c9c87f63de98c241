import { QueryState, Screen, Skeleton } from '../../../components';

/** The loading or error state of a screen that cannot render until `query` has data. */
export function PendingScreen({ title, query }) {
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={<Skeleton shape="detail" />} />
    </Screen>
  );
}

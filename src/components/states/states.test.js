import { screen, userEvent } from '@testing-library/react-native';

import { createPage, renderWithProviders } from '../../../test';
import { PagedList, QueryState, Text } from '..';

const CACHED_DATA = { pages: [createPage([{ id: 'court-1', name: 'Court 1' }])] };
const EMPTY_DATA = { pages: [createPage([])] };
const emptyState = <Text>No courts</Text>;

function buildQueryState(query) {
  return (
    <QueryState query={query} isEmpty={(data) => data === EMPTY_DATA} empty={emptyState}>
      {(data) => <Text>{data.pages[0].items[0].name}</Text>}
    </QueryState>
  );
}

function buildPagedList(query) {
  return (
    <PagedList
      query={query}
      empty={emptyState}
      renderItem={({ item }) => <Text>{item.name}</Text>}
    />
  );
}

describe.each([
  ['QueryState', buildQueryState],
  ['PagedList', buildPagedList],
])('%s', (_, buildElement) => {
  test('shows a skeleton until there is data', async () => {
    await renderWithProviders(buildElement({ isFetching: true }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows the empty state for empty data', async () => {
    await renderWithProviders(buildElement({ currentData: EMPTY_DATA }));

    expect(screen.getByText('No courts')).toBeOnTheScreen();
  });

  test('refetches from the error state', async () => {
    const refetch = jest.fn();
    await renderWithProviders(buildElement({ isError: true, error: { code: 'TIMEOUT' }, refetch }));

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps cached data under the offline banner', async () => {
    const query = {
      currentData: CACHED_DATA,
      fulfilledTimeStamp: new Date().setHours(8, 5),
      isError: true,
      error: { code: 'OFFLINE' },
    };
    await renderWithProviders(buildElement(query), { isOffline: true });

    expect(await screen.findByText("You're offline. Last updated at 08:05.")).toBeOnTheScreen();
    expect(screen.getByText('Court 1')).toBeOnTheScreen();
  });

  test('hides cached data after a 404', async () => {
    await renderWithProviders(
      buildElement({ currentData: CACHED_DATA, isError: true, error: { status: 404 } }),
    );

    expect(screen.getByText("We couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByText('Court 1')).not.toBeOnTheScreen();
  });

  test('leaves the screen from the error state of a 404', async () => {
    const { getCurrentRoute } = await renderWithProviders(
      buildElement({ isError: true, error: { status: 404 } }),
    );

    await userEvent.press(screen.getByRole('button', { name: 'Go back' }));

    expect(getCurrentRoute().name).toBe('Home');
  });
});

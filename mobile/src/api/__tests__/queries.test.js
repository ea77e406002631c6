import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createErrorResponse, createPage, renderScreen } from '../../../test';
import { QueryScreen } from '../../components';
import { useApiMutation, useApiQuery, usePaginatedQuery } from '..';

function TripList() {
  const { items, fetchNextPage } = usePaginatedQuery('/trips');
  const creation = useApiMutation('post', '/trips', { invalidates: ['/trips'] });
  return (
    <>
      <Text>{items.join(' ')}</Text>
      <Text onPress={() => fetchNextPage()}>More</Text>
      <Text onPress={() => creation.mutate({ body: {} })}>Add</Text>
    </>
  );
}

it('appends the page that nextCursor points to', async () => {
  const listTrips = ({ query }) =>
    query.cursor === 'next' ? createPage(['Oia']) : createPage(['Lisbon'], 'next');
  await renderScreen(<TripList />, { api: { 'GET /trips': listTrips } });
  await screen.findByText('Lisbon');

  await userEvent.press(screen.getByText('More'));

  expect(await screen.findByText('Lisbon Oia')).toBeVisible();
});

it.each([
  ['a success', {}],
  ['a 409', createErrorResponse(409)],
])('refetches the invalidated paths after %s', async (_, response) => {
  const { api } = await renderScreen(<TripList />, {
    api: { 'GET /trips': createPage(['Lisbon']), 'POST /trips': response },
  });
  await screen.findByText('Lisbon');

  await userEvent.press(screen.getByText('Add'));

  await waitFor(() => expect(api.getRequests('GET /trips')).toHaveLength(2));
});

it('drops a loaded record once its refetch returns 404', async () => {
  function TripPage() {
    const query = useApiQuery('/trips/{trip_id}', { path: { trip_id: '1' } });
    return (
      <QueryScreen title="Trip" query={query}>
        {({ city }) => <Text onPress={() => query.refetch()}>{city}</Text>}
      </QueryScreen>
    );
  }
  const { api } = await renderScreen(<TripPage />, { api: { 'GET /trips/1': { city: 'Lisbon' } } });
  const city = await screen.findByText('Lisbon');
  api.setHandlers({ 'GET /trips/1': createErrorResponse(404) });

  await userEvent.press(city);

  expect(await screen.findByText('Not available')).toBeVisible();
});

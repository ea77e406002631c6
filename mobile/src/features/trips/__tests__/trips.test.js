import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  createPage,
  getDateFromToday,
  getLocation,
  pressButton,
  pressByRole,
  pressText,
  renderScreen,
  typeText,
} from '../../../../test';
import { TripEditorScreen } from '../TripEditorScreen';
import { TripsScreen } from '../TripsScreen';

function createTrip(overrides) {
  return {
    id: 'trip-1',
    city: 'Lisbon',
    country: 'PT',
    destination: 'Lisbon, Portugal',
    lat: null,
    lng: null,
    startDate: getDateFromToday(21),
    endDate: getDateFromToday(29),
    notes: null,
    state: 'planned',
    matchCount: 14,
    isMatchCountExact: true,
    matchPreviews: [{ cover: null, services: ['stay'] }],
    ...overrides,
  };
}

describe('TripsScreen', () => {
  function renderTrips(trips) {
    const listTrips = ({ query }) => createPage(trips.filter(({ state }) => state === query.state));
    return renderScreen(<TripsScreen />, {
      api: { 'GET /trips': listTrips, 'DELETE /trips/trip-1': null },
    });
  }

  it('offers "Add your first trip" when there are none', async () => {
    await renderTrips([]);
    await pressButton('Add your first trip');
    expect(getLocation().pathname).toBe('/trip-editor');
  });

  it('opens Discover from the match count', async () => {
    await renderTrips([createTrip()]);
    await pressText('14 campaigns on your dates');
    expect(getLocation().pathname).toBe('/discover');
  });

  it('says when a trip has no matches', async () => {
    await renderTrips([createTrip({ matchCount: 0, matchPreviews: [] })]);
    expect(await screen.findByText('No campaigns on your dates yet')).toBeOnTheScreen();
  });

  it('lists past trips in their own segment', async () => {
    await renderTrips([createTrip(), createTrip({ id: 'trip-2', city: 'Porto', state: 'past' })]);
    await pressByRole('tab', 'Past');
    expect(await screen.findByText('Porto, Portugal')).toBeOnTheScreen();
    expect(screen.queryByText('Lisbon, Portugal')).toBeNull();
  });

  it('deletes a trip after a confirmation', async () => {
    const { api } = await renderTrips([createTrip()]);
    await pressButton('Options for Lisbon');
    await pressButton('Delete trip');
    await pressButton('Delete');
    await screen.findByText('Trip deleted');
    expect(api.getRequests('DELETE /trips/trip-1')).toHaveLength(1);
  });
});

describe('TripEditorScreen', () => {
  function renderEditor({ trip = createTrip(), response = trip, adapters } = {}) {
    return renderScreen(<TripEditorScreen />, {
      params: { id: trip.id },
      adapters,
      api: { 'GET /trips/trip-1': trip, 'PUT /trips/trip-1': response },
    });
  }

  async function saveTrip(api) {
    await pressButton('Save trip');
    await screen.findByText('Trip updated');
    return api.getRequests('PUT /trips/trip-1')[0].body;
  }

  it('requires a city, a country and dates', async () => {
    await renderScreen(<TripEditorScreen />);
    await pressButton('Save trip');
    expect(await screen.findAllByText('This field is required.')).toHaveLength(3);
  });

  it('stores coordinates once the creator confirms being there', async () => {
    const { api } = await renderEditor();
    await pressButton('Use my location');
    await pressButton('Yes, I’m here');
    await screen.findByText('Location added');
    expect(await saveTrip(api)).toMatchObject({ lat: 38.72, lng: -9.14 });
  });

  it('does not read the location of a creator who has not arrived', async () => {
    const { adapters } = await renderEditor();
    await pressButton('Use my location');
    await pressButton('Not yet');
    expect(adapters.location.getCoordinates).not.toHaveBeenCalled();
  });

  it('saves the typed city when location is denied', async () => {
    const location = { getCoordinates: async () => ({ status: 'denied' }) };
    const { api } = await renderEditor({ adapters: { location } });
    await pressButton('Use my location');
    await pressButton('Yes, I’m here');
    await screen.findByText(/Location access is off/);
    expect(await saveTrip(api)).toMatchObject({ city: 'Lisbon', lat: null, lng: null });
  });

  it('clears the coordinates when the city changes', async () => {
    const { api } = await renderEditor({ trip: createTrip({ lat: 38.72, lng: -9.14 }) });
    await typeText('City', 'Porto');
    expect(await saveTrip(api)).toMatchObject({ city: 'Porto', lat: null, lng: null });
  });

  it('shows a server error on its field and keeps the values', async () => {
    const fieldErrors = { endDate: 'A trip must end within the next 365 days.' };
    await renderEditor({ response: createErrorResponse(422, { fieldErrors }) });
    await typeText('Notes', 'Free on Friday');
    await pressButton('Save trip');
    expect(await screen.findByText(fieldErrors.endDate)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Free on Friday');
  });
});

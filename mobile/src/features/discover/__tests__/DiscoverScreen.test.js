import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createCampaignCard,
  createErrorResponse,
  createMatchingTrip,
  createPage,
  getDateFromToday,
  pressByRole,
  renderScreen,
} from '../../../../test';
import { getUserStorageKey } from '../../../lib/storageKeys';
import { getCreatorStatus } from '../cards/campaignStatus';
import { DiscoverScreen } from '../search/DiscoverScreen';
import { NO_FILTERS } from '../search/filters';

// A card calls getCreatorStatus once per render, so the calls count its renders.
jest.mock('../cards/campaignStatus', () => {
  const actual = jest.requireActual('../cards/campaignStatus');
  return { ...actual, getCreatorStatus: jest.fn(actual.getCreatorStatus) };
});

const SUITE = createCampaignCard();
const DINNER = createCampaignCard({
  id: 'campaign-2',
  title: 'Cliff dinner',
  services: ['dining'],
});
const LISBON = {
  label: 'Lisbon, Portugal',
  city: 'Lisbon',
  country: 'PT',
  count: 4,
  isExact: true,
};

const getLastSearch = (api) => api.getRequests('GET /campaigns').at(-1).query;
const getRenderedIds = () => getCreatorStatus.mock.calls.map(([campaign]) => campaign.id);

async function renderDiscover(handlers) {
  const result = await renderScreen(<DiscoverScreen />, {
    api: {
      'GET /campaigns': createPage([SUITE, DINNER]),
      'GET /campaigns/count': { count: 2, isExact: true },
      'GET /campaigns/on-route': { items: [] },
      'GET /destinations': { items: [LISBON], didYouMean: null },
      'GET /trips': createPage(),
      'PUT /saved/campaigns/campaign-1': null,
      ...handlers,
    },
  });
  await waitFor(() => expect(result.api.getRequests('GET /campaigns')).not.toHaveLength(0));
  return result;
}

async function typeDestination(text, options) {
  await pressByRole('button', 'Search');
  await userEvent.type(await screen.findByLabelText('Destination'), text, options);
}

function storeFilters(filters) {
  const stored = { state: { filters: { ...NO_FILTERS, ...filters } }, version: 1 };
  return AsyncStorage.setItem(getUserStorageKey('creator-1', 'search'), JSON.stringify(stored));
}

describe('search', () => {
  it('searches for a chosen suggestion', async () => {
    const { api } = await renderDiscover();
    await typeDestination('lisb');
    await pressByRole('button', /Lisbon, Portugal/);
    await waitFor(() => expect(getLastSearch(api).destination).toBe('Lisbon, Portugal'));
  });

  it('offers an earlier search again', async () => {
    await renderDiscover();
    await typeDestination('Tromso', { submitEditing: true });
    await pressByRole('button', 'Clear search');
    await pressByRole('button', 'Search');
    await userEvent.clear(await screen.findByLabelText('Destination'));
    expect(await screen.findByRole('button', { name: 'Tromso' })).toBeOnTheScreen();
  });

  it('searches for the correction of a typo', async () => {
    await storeFilters({ destination: 'Lisbn' });
    const { api } = await renderDiscover({
      'GET /campaigns': { ...createPage(), didYouMean: 'Lisbon' },
    });
    await pressByRole('button', 'Did you mean Lisbon?');
    await waitFor(() => expect(getLastSearch(api).destination).toBe('Lisbon'));
  });

  it('ignores a response that arrives after a newer search', async () => {
    let resolveOutdated;
    const outdatedResponse = new Promise((resolve) => (resolveOutdated = resolve));
    await renderDiscover({
      'GET /campaigns': ({ query }) => (query.services ? createPage([DINNER]) : outdatedResponse),
    });
    await pressByRole('button', 'Dining');
    await screen.findByText('Cliff dinner');
    await act(async () => resolveOutdated(createPage([SUITE])));
    expect(screen.queryByText('Caldera suite')).toBeNull();
  });
});

describe('filters', () => {
  it('counts the draft on the button', async () => {
    await renderDiscover({
      'GET /campaigns/count': ({ query }) =>
        query.platforms ? { count: 14, isExact: true } : { count: 1000, isExact: false },
    });
    await pressByRole('button', 'Filters');
    await screen.findByRole('button', { name: 'Show 1,000+ campaigns' });
    await pressByRole('checkbox', 'TikTok');
    expect(await screen.findByRole('button', { name: 'Show 14 campaigns' })).toBeOnTheScreen();
  });

  it('sends the filters chosen in the sheet', async () => {
    const { api } = await renderDiscover();
    await pressByRole('button', 'Filters');
    await pressByRole('checkbox', 'Stay');
    await pressByRole('checkbox', 'Dining');
    await pressByRole('checkbox', 'Next 30 days');
    await pressByRole('switch', 'Only ones I qualify for');
    await pressByRole('button', 'Show 2 campaigns');
    await waitFor(() =>
      expect(getLastSearch(api)).toEqual({
        services: ['dining', 'stay'],
        startDate: getDateFromToday(0),
        endDate: getDateFromToday(30),
        onlyQualified: 'true',
        sort: 'newest',
      }),
    );
  });

  it('discards the draft when the sheet is closed', async () => {
    await renderDiscover();
    await pressByRole('button', 'Filters');
    await pressByRole('checkbox', 'Stay');
    await pressByRole('button', 'Close');
    expect(screen.queryByRole('button', { name: 'Remove Stay' })).toBeNull();
  });

  it('removes one filter with its chip', async () => {
    await storeFilters({ services: ['dining'], platforms: ['youtube'] });
    const { api } = await renderDiscover();
    await pressByRole('button', 'Remove Dining');
    await waitFor(() =>
      expect(getLastSearch(api)).toEqual({ platforms: 'youtube', sort: 'newest' }),
    );
  });

  it('restores stored filters without dates that have passed', async () => {
    await storeFilters({
      destination: 'Oia',
      startDate: getDateFromToday(-9),
      endDate: getDateFromToday(-1),
    });
    const { api } = await renderDiscover();
    expect(api.getRequests('GET /campaigns')[0].query).toEqual({
      destination: 'Oia',
      sort: 'newest',
    });
  });

  it('sends the chosen sort', async () => {
    const { api } = await renderDiscover();
    await pressByRole('button', 'Sort by: Newest');
    await pressByRole('radio', 'Ending soonest');
    await waitFor(() => expect(getLastSearch(api).sort).toBe('ending_soonest'));
  });

  it('filters to the trip of On your route', async () => {
    const trip = createMatchingTrip();
    const { api } = await renderDiscover({
      'GET /campaigns/on-route': { items: [{ trip, campaigns: [SUITE] }] },
    });
    await pressByRole('button', /Show campaigns for Oia/);
    const { destination, startDate, endDate } = trip;
    await waitFor(() =>
      expect(getLastSearch(api)).toMatchObject({ destination, startDate, endDate }),
    );
  });

  it('has no Clear filters when there are no campaigns at all', async () => {
    await renderDiscover({ 'GET /campaigns': createPage() });
    await screen.findByText('No open campaigns yet');
    expect(screen.queryByRole('button', { name: 'Clear filters' })).toBeNull();
  });
});

describe('saving', () => {
  it('shows the campaign as saved before the server answers', async () => {
    let resolveRequest;
    const response = new Promise((resolve) => (resolveRequest = resolve));
    await renderDiscover({ 'PUT /saved/campaigns/campaign-1': () => response });
    await pressByRole('checkbox', 'Save Caldera suite');
    expect(
      await screen.findByRole('checkbox', { name: 'Save Caldera suite', checked: true }),
    ).toBeOnTheScreen();
    await act(async () => resolveRequest(null));
  });

  it('rolls back when the server refuses', async () => {
    const { api } = await renderDiscover({
      'PUT /saved/campaigns/campaign-1': createErrorResponse(500, { message: 'Try later.' }),
    });
    await screen.findByText('Caldera suite');
    api.setHandlers({ 'GET /campaigns': () => new Promise(() => {}) });
    await pressByRole('checkbox', 'Save Caldera suite');
    await screen.findByText('Try later.');
    await waitFor(() =>
      expect(screen.getByRole('checkbox', { name: 'Save Caldera suite' })).not.toBeChecked(),
    );
  });
});

describe('render counts', () => {
  it('renders only the saved card again', async () => {
    await renderDiscover();
    await screen.findByText('2 campaigns');
    getCreatorStatus.mockClear();
    await pressByRole('checkbox', 'Save Caldera suite');
    await screen.findByText('Added to Saved');
    await screen.findByRole('checkbox', { name: 'Save Caldera suite', checked: true });
    expect(getRenderedIds()).toEqual(['campaign-1']);
  });

  it('renders no card while the user types a destination', async () => {
    const { api } = await renderDiscover();
    await screen.findByText('2 campaigns');
    getCreatorStatus.mockClear();
    await typeDestination('lisb');
    await waitFor(() =>
      expect(api.getRequests('GET /destinations').at(-1).query.text).toBe('lisb'),
    );
    expect(getRenderedIds()).toEqual([]);
  });

  it('renders only the cards near the viewport', async () => {
    const campaigns = Array.from({ length: 200 }, (_, index) =>
      createCampaignCard({ id: `campaign-${index}` }),
    );
    await renderDiscover({ 'GET /campaigns': createPage(campaigns) });
    expect((await screen.findAllByText('Caldera suite')).length).toBeLessThan(30);
  });
});

import { screen } from '@testing-library/react-native';

import {
  createBrandAccount,
  createErrorResponse,
  createImage,
  createOwnCampaign,
  getLocation,
  pressButton,
  pressByRole,
  pressText,
  renderScreen,
  typeText,
} from '../../../../test';
import { CampaignEditorScreen } from '../CampaignEditorScreen';

const UPDATE_ROUTE = 'PUT /campaigns/campaign-1';
const EDIT_PARAMS = { id: 'campaign-1' };

function renderEditor(params, { campaign = createOwnCampaign(), api, isOnline } = {}) {
  return renderScreen(<CampaignEditorScreen />, {
    account: createBrandAccount(),
    params,
    isOnline,
    api: {
      'GET /campaigns/campaign-1': campaign,
      'POST /campaigns': ({ body }) => ({ ...body, state: body.publish ? 'open' : 'draft' }),
      [UPDATE_ROUTE]: campaign,
      ...api,
    },
  });
}

describe('a new campaign', () => {
  it('saves a draft from the title and the brand’s location', async () => {
    const { api } = await renderEditor();
    await typeText('Title', ' Spa day ');
    await pressButton('Save draft');
    await screen.findByText('Draft saved');
    expect(api.getRequests('POST /campaigns')[0].body).toMatchObject({
      title: 'Spa day',
      destinationCity: 'Oia',
      country: 'GR',
      publish: false,
    });
  });

  it('stays on a step that lacks what publishing needs', async () => {
    await renderEditor();
    await typeText('Title', 'Spa day');
    await pressButton('Next');
    expect(await screen.findByText('Describe what the creator gets.')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  it('keeps a step’s values after going back to it', async () => {
    await renderEditor();
    await typeText('Title', 'Spa day');
    await typeText('What the creator gets', 'A day in the hammam.');
    await pressButton('Next');
    await screen.findByText('Step 2 of 5');
    await pressButton('Back');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Spa day');
  });

  it('asks before discarding edits', async () => {
    await renderEditor();
    await typeText('Title', 'Spa day');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('cannot be saved offline', async () => {
    await renderEditor({}, { isOnline: false });
    expect(await screen.findByRole('button', { name: 'Save draft' })).toBeDisabled();
  });
});

describe('a stored campaign', () => {
  it('sends its fields back unchanged', async () => {
    const campaign = createOwnCampaign({ cover: createImage() });
    const { api } = await renderEditor(EDIT_PARAMS, { campaign });
    await pressButton('Save changes');
    await screen.findByText('Changes saved');
    const { coverKey, publish, ...fields } = api.getRequests(UPDATE_ROUTE)[0].body;
    expect(campaign).toMatchObject(fields);
    expect({ coverKey, publish }).toEqual({ coverKey: 'image-key', publish: false });
  });

  it('replaces a platform’s deliverables together with the platform', async () => {
    const { api } = await renderEditor(EDIT_PARAMS);
    await pressText('Content');
    await pressByRole('checkbox', 'YouTube');
    await pressByRole('checkbox', 'Instagram');
    await pressButton('Increase youtube shorts');
    await pressButton('Save');
    await screen.findByText('Changes saved');
    expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
      platforms: ['youtube'],
      deliverables: [
        { platform: 'youtube', format: 'video', count: 1 },
        { platform: 'youtube', format: 'short', count: 1 },
      ],
    });
  });

  it('keeps slots at or above the filled ones', async () => {
    await renderEditor(EDIT_PARAMS, { campaign: createOwnCampaign({ slots: 2, slotsUsed: 2 }) });
    await pressText('Where and when');
    expect(await screen.findByRole('button', { name: 'Decrease slots' })).toBeDisabled();
  });

  it('shows another step’s server error on the overview', async () => {
    const fieldErrors = { endDate: 'The last day has passed. Choose a later one.' };
    const api = { [UPDATE_ROUTE]: createErrorResponse(422, { fieldErrors }) };
    await renderEditor(EDIT_PARAMS, { api });
    await pressText('Offer');
    await pressButton('Save');
    expect(await screen.findByText(fieldErrors.endDate)).toBeOnTheScreen();
  });

  it('previews unsaved edits', async () => {
    await renderEditor(EDIT_PARAMS);
    await pressText('Offer');
    await typeText('Not included', 'Ferry tickets');
    await pressButton('Done');
    await pressButton('Preview');
    expect(await screen.findByText('Ferry tickets')).toBeOnTheScreen();
  });

  it('saves a closed campaign and reopens it', async () => {
    const { api } = await renderEditor(EDIT_PARAMS, {
      campaign: createOwnCampaign({ state: 'closed' }),
      api: { 'POST /campaigns/campaign-1/reopen': createOwnCampaign() },
    });
    await pressButton('Save and reopen');
    await screen.findByText('Campaign reopened');
    expect(api.getRequests(UPDATE_ROUTE)).toHaveLength(1);
  });

  it('publishes a duplicate as a new campaign', async () => {
    const { api } = await renderEditor({ duplicateId: 'campaign-1' });
    await pressButton('Publish');
    await screen.findByText('Your campaign is live');
    expect(api.getRequests('POST /campaigns')[0].body).toMatchObject({
      title: 'Caldera suite',
      publish: true,
    });
    expect(getLocation().pathname).toBe('/campaigns');
  });
});

import { createBrand, EMPTY_PAGE, stubRequests } from '../support';
import { createClickScene } from './clicks';
import { createStateScenes } from './states';

const tripsScene = { name: 'trips', login: 'creator', path: '/trips' };
const editorScene = { name: 'trip-editor', login: 'creator', path: getEditorPath };
const blankEditorScene = { ...editorScene, name: 'trip-editor-new', path: '/trip-editor' };
const travellersScene = { name: 'travellers', login: 'brand', path: '/travellers' };
const creatorScene = { name: 'creator', login: 'brand', path: getCreatorPath };

async function getEditorPath({ user }) {
  const { items } = await user.request('GET', '/trips');
  return `/trip-editor?id=${items[0].id}`;
}

async function getCreatorPath({ user }) {
  const { items } = await user.request('GET', '/travellers');
  return `/creator/${items[0].creator.id}`;
}

export default [
  ...createStateScenes(tripsScene, '/trips'),
  { ...tripsScene, name: 'trips-past', path: '/trips?segment=past' },
  createClickScene(tripsScene, 'menu', 'Options for Lisbon'),
  createClickScene(tripsScene, 'delete', 'Options for Lisbon', 'Delete trip'),
  ...createStateScenes(editorScene, /^\/trips\//, { emptyBody: null }),
  createClickScene(editorScene, 'dates', /^Dates/),
  blankEditorScene,
  createClickScene(blankEditorScene, 'errors', 'Save trip'),
  createClickScene(blankEditorScene, 'location', 'Use my location'),
  {
    ...createClickScene(blankEditorScene, 'location-denied', 'Use my location', 'Yes, I’m here'),
    prepare: ({ page }) => page.context().grantPermissions([]),
  },
  ...createStateScenes(travellersScene, '/travellers'),
  createClickScene(travellersScene, 'dates', 'Any dates'),
  createClickScene(travellersScene, 'request', 'New request'),
  {
    ...createClickScene(travellersScene, 'no-match', 'Any dates', 'Next 7 days'),
    prepare: ({ page }) => stubRequests(page, '/travellers', EMPTY_PAGE),
  },
  { ...travellersScene, name: 'travellers-without-location', login: createBrand },
  { ...createClickScene(travellersScene, 'no-campaign', 'Send request'), login: createBrand },
  {
    ...createClickScene(travellersScene, 'no-available-campaign', 'New request'),
    prepare: ({ page }) =>
      stubRequests(page, /^\/creators\//, { liveCampaignIds: [], socialProfiles: [] }),
  },
  ...createStateScenes(creatorScene, /^\/creators\//, { emptyBody: null }),
  createClickScene(creatorScene, 'menu', 'More options'),
];

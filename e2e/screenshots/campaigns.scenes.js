import { createApplication, createBrand, createCampaign, createCreator } from '../support';
import { createClickScene } from './clicks';
import { createStateScenes } from './states';

const SUITE_TITLE = 'Three nights in a caldera suite';
const campaignsScene = { name: 'campaigns', login: 'brand', path: '/campaigns' };
const applicantsScene = { name: 'applicants', login: 'brand', path: '/applicants' };
const editorScene = { name: 'campaign-editor', login: 'brand', path: getEditorPath };

async function getEditorPath({ user }) {
  const { items } = await user.request('GET', '/me/campaigns');
  return `/campaign-editor?id=${items.find(({ title }) => title === SUITE_TITLE).id}`;
}

/** Creates a brand whose only slot has two applicants, and returns it with their applications. */
async function createContestedBrand() {
  const brand = await createBrand();
  const campaign = await createCampaign(brand, { title: 'River view suite', slots: 1 });
  const applications = [];
  for (const displayName of ['Noor Haddad', 'Aleksandra Wiśniewska-Kowalczyk']) {
    const creator = await createCreator({ displayName });
    const application = await createApplication(creator, campaign, {
      message: 'I’m writing a guide to Porto’s small hotels.',
    });
    applications.push(application);
  }
  return { ...brand, applications };
}

const blankEditorScene = { ...editorScene, name: 'campaign-editor-new', path: '/campaign-editor' };

export default [
  ...createStateScenes(campaignsScene, '/me/campaigns'),
  createClickScene(campaignsScene, 'menu', /^Options for Three nights/),
  createClickScene(campaignsScene, 'close', /^Options for Three nights/, 'Close to applications'),
  createClickScene(campaignsScene, 'delete', /^Options for Catamaran/, 'Delete draft'),
  ...createStateScenes(editorScene, /^\/campaigns\//, { emptyBody: null }),
  createClickScene(editorScene, 'offer', /^Offer/),
  createClickScene(editorScene, 'cover', /^Cover/),
  createClickScene(editorScene, 'availability', /^Where and when/),
  createClickScene(editorScene, 'content', /^Content/),
  createClickScene(editorScene, 'guidelines', /^Guidelines/),
  createClickScene(editorScene, 'preview', 'Preview'),
  blankEditorScene,
  createClickScene(blankEditorScene, 'errors', 'Next'),
  createClickScene(blankEditorScene, 'discard', 'Increase guests', 'Back'),
  {
    name: 'campaign-editor-incomplete',
    login: createBrand,
    async path({ user }) {
      const { id } = await user.request('POST', '/campaigns', { title: 'Winter weekends' });
      return `/campaign-editor?id=${id}`;
    },
  },
  ...createStateScenes(applicantsScene, '/applicants/campaigns'),
  createClickScene(applicantsScene, 'decline', 'Decline'),
  { ...createClickScene(applicantsScene, 'last-slot', 'Accept'), login: createContestedBrand },
  {
    name: 'applicants-full',
    login: createContestedBrand,
    path: '/applicants',
    prepare: ({ user }) =>
      user.request('POST', `/collaborations/${user.applications[0].id}/accept`),
  },
  {
    ...applicantsScene,
    name: 'applicants-none-waiting',
    steps: ({ page }) => page.getByRole('radio', { name: /^Spa day/ }).click(),
  },
];

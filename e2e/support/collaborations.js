import {
  createApplication,
  createBrand,
  createCampaign,
  createCreator,
  getDateFromToday,
} from './api';

const STEPS = [
  { stage: 'accepted', role: 'brand', actionPath: 'accept' },
  { stage: 'briefed', role: 'brand', actionPath: 'brief-versions' },
  { stage: 'replied', role: 'creator', actionPath: 'reply' },
  { stage: 'approved', role: 'brand', actionPath: 'approve' },
];

const DEFAULT_BODIES = {
  'brief-versions': {
    dos: ['Show the terrace'],
    donts: ['Don’t film other guests'],
    hashtags: ['porto'],
    deadline: getDateFromToday(30),
  },
  reply: {
    travelStart: getDateFromToday(14),
    travelEnd: getDateFromToday(16),
    contentPlan: 'One reel of a slow morning on the terrace.',
  },
};

/**
 * Creates an application between new users and advances it to `stage`. `performAction(role,
 * actionPath, body)` acts on it through the API. The options override each record's fields.
 */
export async function createCollaboration(stage, options = {}) {
  const [creator, brand] = await Promise.all([
    createCreator(options.creator),
    createBrand(options.brand),
  ]);
  const users = { creator, brand };
  const campaign = await createCampaign(brand, options.campaign);
  const { id } = await createApplication(creator, campaign, {
    message: 'I’d love to film the terrace at sunrise.',
  });

  async function performAction(role, actionPath, body) {
    const { briefVersions } = await users[role].request('GET', `/collaborations/${id}`);
    return users[role].request('POST', `/collaborations/${id}/${actionPath}`, {
      latestEntryId: briefVersions.at(-1)?.id,
      ...DEFAULT_BODIES[actionPath],
      ...body,
    });
  }

  const stepCount = STEPS.findIndex((step) => step.stage === stage) + 1;
  for (const { role, actionPath } of STEPS.slice(0, stepCount))
    await performAction(role, actionPath);
  return { creator, brand, campaign, path: `/collaboration/${id}`, performAction };
}

import { screen, waitFor } from '@testing-library/react-native';

import {
  createBrandAccount,
  createErrorResponse,
  getDateFromToday,
  getLocation,
  pressButton,
  typeText,
} from '../../../../test';
import {
  COLLABORATION_PATH,
  createBrief,
  createCollaboration,
  renderCollaborationScreen,
} from '../../../../test/collaborationScreens';
import { BriefEditorScreen } from '../briefs/BriefEditorScreen';
import { ChangeRequestScreen } from '../briefs/ChangeRequestScreen';
import { HistoryScreen } from '../briefs/HistoryScreen';
import { ReplyScreen } from '../briefs/ReplyScreen';

const REPLY_ROUTE = `POST ${COLLABORATION_PATH}/reply`;
const PLAN = 'One reel at sunrise.';
const SECOND_BRIEF = createBrief({ id: 'entry-2', version: 2, dos: ['Show the garden'] });

async function sendReply() {
  await typeText('Content plan', PLAN);
  await pressButton('Send reply');
}

/** Renders the reply form. The first reply gets 409, and the collaboration then has `changes`. */
function renderConflictingReply(changes) {
  let collaboration = createCollaboration();
  function handleReply({ body }) {
    collaboration = createCollaboration(changes);
    return body.latestEntryId === 'entry-1' ? createErrorResponse(409) : collaboration;
  }
  return renderCollaborationScreen(<ReplyScreen />, () => collaboration, {
    api: { [REPLY_ROUTE]: handleReply },
  });
}

describe('brief editor', () => {
  function renderEditor(overrides, api) {
    const collaboration = createCollaboration({ allowedActions: ['issue_brief'], ...overrides });
    return renderCollaborationScreen(<BriefEditorScreen />, collaboration, {
      account: createBrandAccount(),
      api,
    });
  }

  it('prefills version 1 from the campaign', async () => {
    await renderEditor({ briefVersions: [] });

    expect(await screen.findByLabelText('Do 1')).toHaveDisplayValue('Show the pool');
  });

  it('requires a deadline', async () => {
    await renderEditor({ briefVersions: [] });

    await pressButton('Send brief');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  });

  it('sends a revision of the current brief', async () => {
    const route = `POST ${COLLABORATION_PATH}/brief-versions`;
    const { api } = await renderEditor({}, { [route]: createCollaboration() });

    await typeText('Do 1', 'Show the garden');
    await pressButton('Send version 2');

    await screen.findByText('Brief sent');
    expect(api.getRequests(route)[0].body).toMatchObject({
      dos: ['Show the garden'],
      hashtags: ['oia', 'kymacaves'],
      latestEntryId: 'entry-1',
    });
  });
});

describe('reply', () => {
  function renderReply({ deadline, proposedEnd }) {
    const briefVersions = [createBrief({ deadline })];
    return renderCollaborationScreen(
      <ReplyScreen />,
      createCollaboration({ briefVersions, proposedEnd }),
    );
  }

  it('warns when the trip ends after the deadline', async () => {
    await renderReply({ deadline: getDateFromToday(15), proposedEnd: getDateFromToday(16) });

    expect(await screen.findByText(/before this trip ends/)).toBeOnTheScreen();
  });

  it('gives no warning when the trip ends on the deadline', async () => {
    await renderReply({ deadline: getDateFromToday(16), proposedEnd: getDateFromToday(16) });

    await screen.findByLabelText('Content plan');
    expect(screen.queryByText(/before this trip ends/)).toBeNull();
  });

  it('keeps the draft after a failed request', async () => {
    const api = { [REPLY_ROUTE]: createErrorResponse(500, { message: 'Please try again.' }) };
    await renderCollaborationScreen(<ReplyScreen />, createCollaboration(), { api });

    await sendReply();

    await screen.findByText('Please try again.');
    expect(screen.getByLabelText('Content plan')).toHaveDisplayValue(PLAN);
  });

  it('resends the draft after a 409 once the newer entry is read', async () => {
    const { api } = await renderConflictingReply({ briefVersions: [createBrief(), SECOND_BRIEF] });

    await sendReply();
    await pressButton('Read the update');
    await pressButton('Back to my draft');
    await pressButton('Send reply');

    await screen.findByText('Reply sent');
    expect(api.getRequests(REPLY_ROUTE)[1].body).toMatchObject({
      contentPlan: PLAN,
      latestEntryId: 'entry-2',
    });
  });

  it('says why the draft cannot be sent after a cancellation', async () => {
    await renderConflictingReply({ state: 'cancelled', allowedActions: [] });

    await sendReply();

    expect(await screen.findByText(/the status is “Cancelled”/)).toBeOnTheScreen();
  });
});

describe('change request', () => {
  it('closes after it is sent', async () => {
    const api = { [`POST ${COLLABORATION_PATH}/request-changes`]: createCollaboration() };
    await renderCollaborationScreen(<ChangeRequestScreen />, createCollaboration(), { api });

    await typeText('What should change?', 'A later deadline');
    await pressButton('Send change request');

    await waitFor(() => expect(getLocation().pathname).toBe('/'));
  });
});

describe('history', () => {
  function renderHistory(briefVersions) {
    return renderCollaborationScreen(<HistoryScreen />, createCollaboration({ briefVersions }));
  }

  it.each([
    [{ dos: ['Show the terrace', 'Show the garden'] }, 'New'],
    [{ dos: [] }, 'Removed'],
    [{ deadline: '2030-01-01' }, 'Changed'],
    [{ hashtags: ['oia', 'greece'] }, 'Added #greece · Removed #kymacaves'],
  ])('marks the revision %j with "%s"', async (changes, expectedText) => {
    await renderHistory([createBrief(), createBrief({ id: 'entry-2', version: 2, ...changes })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('marks nothing in version 1', async () => {
    await renderHistory([createBrief()]);

    await screen.findByText('Version 1');
    expect(screen.queryByText(/^(New|Changed|Removed|Added)/)).toBeNull();
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  API_URL,
  createLocalFile,
  createPage,
  pressButton,
  pressByRole,
  setOnline,
} from '../../../../test';
import {
  CONVERSATION_ID,
  createDocumentAttachment,
  createHistoryPage,
  createMessage,
  createPhotoAttachment,
  MESSAGES_ROUTE,
  pickFiles,
  renderConversation,
  renderInChat,
} from '../../../../test/chatScreens';
import { SharedFilesScreen } from '../attachments/SharedFilesScreen';

describe('opening', () => {
  const createMessages = (attachment) => [createMessage(1, { attachment })];
  const renderDocument = () =>
    renderConversation({ messages: createMessages(createDocumentAttachment()) });

  it('opens a cached file offline under its original name', async () => {
    const { adapters } = await renderDocument();
    setOnline(false);
    await pressButton('Open Arrival guide.pdf');
    expect(adapters.fileStore.openFile).toHaveBeenCalledWith('file:///cache/Arrival guide.pdf', {
      name: 'Arrival guide.pdf',
      mime: 'application/pdf',
    });
  });

  it('downloads from a newly signed URL', async () => {
    const { adapters, api } = await renderDocument();
    const renewedMessages = createMessages(createDocumentAttachment({ url: '/files/renewed' }));
    api.setHandlers({ [MESSAGES_ROUTE]: createHistoryPage(renewedMessages) });
    const downloadedUrls = [];
    adapters.fileStore.downloadFile.mockImplementation(async (_, { getUrl }) => {
      downloadedUrls.push(await getUrl());
    });

    await pressButton('Open Arrival guide.pdf');

    await waitFor(() => expect(downloadedUrls).toEqual([`${API_URL}/files/renewed`]));
  });

  it('cancels a download in progress', async () => {
    const { adapters } = await renderDocument();
    adapters.fileStore.downloadFile.mockImplementation((userId, file, { onProgress }) => {
      onProgress(0.25);
      return new Promise(() => {});
    });
    await pressButton('Open Arrival guide.pdf');

    await pressButton('Cancel download of Arrival guide.pdf');

    const [, , { signal }] = adapters.fileStore.downloadFile.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it('says when a download fails', async () => {
    const { adapters } = await renderDocument();
    adapters.fileStore.downloadFile.mockRejectedValue(new Error('Connection reset'));
    await pressButton('Open Arrival guide.pdf');
    expect(await screen.findByText('That file couldn’t be opened.')).toBeOnTheScreen();
  });

  it('renews the URL of a photo that fails to load', async () => {
    const { api } = await renderConversation({ messages: createMessages(createPhotoAttachment()) });
    const renewedMessages = createMessages(createPhotoAttachment({ thumbnailUrl: '/files/new' }));
    api.setHandlers({ [MESSAGES_ROUTE]: createHistoryPage(renewedMessages) });

    await act(async () => screen.UNSAFE_getByType(Image).props.onError());

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(`${API_URL}/files/new`),
    );
  });
});

describe('viewing a photo', () => {
  async function viewPhoto() {
    const messages = [createMessage(1, { attachment: createPhotoAttachment() })];
    const result = await renderConversation({ messages });
    await pressButton('View photo Terrace.jpg');
    return result;
  }

  it('shows it at full size until closed', async () => {
    await viewPhoto();
    const { source } = screen.UNSAFE_getAllByType(Image).at(-1).props;
    expect(source.uri).toBe(`${API_URL}${createPhotoAttachment().url}`);

    await pressButton('Close');

    expect(screen.queryAllByLabelText('Terrace.jpg')).toEqual([]);
  });

  it('opens it in the system viewer', async () => {
    const { adapters } = await viewPhoto();
    await pressButton('Open photo Terrace.jpg');
    expect(adapters.fileStore.openFile).toHaveBeenCalledWith('file:///cache/Terrace.jpg', {
      name: 'Terrace.jpg',
      mime: 'image/jpeg',
    });
  });

  it('opens a queued photo without a download', async () => {
    const { adapters } = await renderConversation();
    setOnline(false);
    await pickFiles(adapters, 'Camera', [createLocalFile({ name: 'a.jpg', uri: 'file:///a.jpg' })]);
    await pressButton('Send photo');
    await pressButton('View unsent photo a.jpg');

    await pressButton('Open unsent photo a.jpg');

    expect(adapters.fileStore.openFile).toHaveBeenCalledTimes(1);
    expect(adapters.fileStore.downloadFile).not.toHaveBeenCalled();
  });
});

it('lists shared photos and documents separately', async () => {
  const attachments = { image: createPhotoAttachment(), file: createDocumentAttachment() };
  await renderInChat(<SharedFilesScreen />, {
    api: {
      [`GET /conversations/${CONVERSATION_ID}/attachments`]: ({ query }) =>
        createPage([createMessage(1, { attachment: attachments[query.kind] })]),
    },
  });
  await screen.findByLabelText('View photo Terrace.jpg');

  await pressByRole('tab', 'Documents');

  expect(await screen.findByText('Arrival guide.pdf')).toBeOnTheScreen();
  expect(screen.queryByLabelText('View photo Terrace.jpg')).toBeNull();
});

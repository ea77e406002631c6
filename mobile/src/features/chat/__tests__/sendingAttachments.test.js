import { screen, waitFor } from '@testing-library/react-native';

import { createLocalFile, pressButton, pressByRole, setOnline, typeText } from '../../../../test';
import { getSentPayloads, pickFiles, renderConversation } from '../../../../test/chatScreens';
import { checkFiles } from '../attachments/fileTypes';

const MAX_BYTES = 20 * 1024 * 1024;
const PDF = { uri: 'file:///kit.pdf', name: 'Kit.pdf', mime: 'application/pdf', bytes: 2048 };
const PHOTOS = ['a.jpg', 'b.jpg'].map((name) => createLocalFile({ name, uri: `file:///${name}` }));

describe('checkFiles', () => {
  it.each([
    ['exactly the limit', { ...PDF, bytes: MAX_BYTES }, 'file'],
    ['a document without a MIME type', { ...PDF, name: 'Plan.DOCX', mime: undefined }, 'file'],
    ['a document without an extension', { ...PDF, name: 'Plan' }, 'file'],
    ['a HEIF photo', { ...PDF, name: 'IMG_1.HEIC', mime: 'image/heif' }, 'image'],
  ])('accepts %s', (_, file, kind) => {
    expect(checkFiles([file]).acceptedFiles).toMatchObject([{ kind }]);
  });

  it.each([
    ['one byte over the limit', { ...PDF, bytes: MAX_BYTES + 1 }, /over the 20 MB limit/],
    ['an empty file', { ...PDF, bytes: 0 }, /is empty/],
    ['another type', { ...PDF, name: 'cat.webp', mime: 'image/webp' }, /can’t be sent/],
  ])('rejects %s', (_, file, expectedMessage) => {
    expect(checkFiles([file])).toEqual({
      acceptedFiles: [],
      rejectionMessages: [expect.stringMatching(expectedMessage)],
    });
  });
});

describe('picking', () => {
  it('queues several photos in order, each with its own caption', async () => {
    const { adapters } = await renderConversation();
    setOnline(false);
    await pickFiles(adapters, 'Photo library', PHOTOS);
    await pressByRole('tab', 'Preview b.jpg');
    await typeText('Caption', 'Second');

    await pressButton('Send 2 photos');

    await screen.findByLabelText('View unsent photo b.jpg');
    const [newestRow, olderRow] = screen.getAllByTestId('message');
    expect(newestRow).toContainElement(screen.getByText('Second'));
    expect(olderRow).toContainElement(screen.getByLabelText('View unsent photo a.jpg'));
  });

  it('leaves out a photo that was removed from the preview', async () => {
    const { adapters } = await renderConversation();
    await pickFiles(adapters, 'Photo library', PHOTOS);
    await pressButton('Remove a.jpg');
    await pressButton('Send photo');
    expect(adapters.fileStore.saveFile.mock.calls).toEqual([[expect.any(String), PHOTOS[1].uri]]);
  });

  it('previews the valid files and names the rejected one', async () => {
    const { adapters } = await renderConversation();
    await pickFiles(adapters, 'Document', [{ ...PDF, name: 'Big.pdf', bytes: MAX_BYTES + 1 }, PDF]);
    expect(await screen.findByText('“Big.pdf” is over the 20 MB limit.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send file' })).toBeOnTheScreen();
  });

  it('asks before discarding a caption', async () => {
    const { adapters } = await renderConversation();
    await pickFiles(adapters, 'Document', [PDF]);
    await typeText('Caption', 'My rates');
    await pressButton('Close');
    expect(screen.getByText('Discard without sending?')).toBeOnTheScreen();
  });

  it('keeps a file in the preview when it cannot be saved', async () => {
    const { adapters } = await renderConversation();
    adapters.fileStore.saveFile.mockRejectedValueOnce(new Error('Disk is full'));
    await pickFiles(adapters, 'Document', [PDF]);
    await pressButton('Send file');
    await screen.findByText(/couldn’t be saved/);
    expect(screen.getByRole('button', { name: 'Send file' })).toBeEnabled();
  });

  it.each(['Photo library', 'Camera'])('offers Settings when %s is denied', async (source) => {
    const { adapters } = await renderConversation();
    await pickFiles(adapters, source, [], 'denied');
    await pressButton('Open Settings');
    expect(adapters.openSettings).toHaveBeenCalled();
  });
});

describe('uploading', () => {
  async function startUpload(uploadFile) {
    const result = await renderConversation();
    result.adapters.fileStore.uploadFile.mockImplementationOnce(uploadFile);
    await pickFiles(result.adapters, 'Document', [PDF]);
    await pressButton('Send file');
    return result;
  }

  function stallAtHalf(url, file, { onProgress, signal }) {
    onProgress(0.5);
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  }

  it('shows progress', async () => {
    await startUpload(stallAtHalf);
    expect(await screen.findByLabelText('Uploading')).toHaveAccessibilityValue({ now: 50 });
  });

  it('keeps a cancelled upload unsent', async () => {
    const { socket } = await startUpload(stallAtHalf);
    await pressButton('Cancel upload of Kit.pdf');
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(getSentPayloads(socket)).toEqual([]);
  });

  it('sends a refused upload after Retry', async () => {
    const body = JSON.stringify({ message: 'You’ve used all of your storage.' });
    const { socket } = await startUpload(async () => ({ status: 413, body }));
    await screen.findByText('You’ve used all of your storage.');

    await pressButton('Retry');

    const expectedPayloads = [{ attachment: { storageKey: 'uploaded-key' } }];
    await waitFor(() => expect(getSentPayloads(socket)).toMatchObject(expectedPayloads));
  });
});

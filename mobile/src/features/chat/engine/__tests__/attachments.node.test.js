import { createHttpError, FakeChatServer } from '../../../../../test/chatEngine/FakeChatServer';
import { advanceTime, launchEngine } from '../../../../../test/chatEngine/launchEngine';
import { BACKOFF } from '../retry';

const PHOTO = {
  uri: 'file:///cache/pool.jpg',
  kind: 'image',
  name: 'pool.jpg',
  mime: 'image/jpeg',
  bytes: 1000,
};

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
});

/** Makes the next upload report `fraction` and then stay pending. */
function stallNextUpload(fraction = 0.5) {
  server.uploadFile.mockImplementationOnce((file, { onProgress }) => {
    onProgress(fraction);
    return new Promise(() => {});
  });
}

it('uploads the document-directory copy of a photo attached offline before a restart', async () => {
  const app = await launchEngine(server, { isConnected: false });
  await app.sendMessage({ file: PHOTO, text: 'The pool' });
  const [path] = app.device.files;

  await app.restart();

  expect(server.uploadFile.mock.calls[0][0].uri).toBe(`file:///documents/${path}`);
  expect(server.messages).toMatchObject([
    { text: 'The pool', attachment: { storageKey: 'key-1' } },
  ]);
});

it('deletes the local copy once the message is stored', async () => {
  const app = await launchEngine(server);

  await app.sendMessage({ file: PHOTO });

  expect(app.device.files.size).toBe(0);
});

it('keeps a text behind the photo that was sent before it', async () => {
  const app = await launchEngine(server);
  server.uploadFile.mockRejectedValueOnce(createHttpError(0));
  app.sendMessage({ file: PHOTO, text: 'Photo' });
  await app.sendText('Text');

  await advanceTime(BACKOFF.maxTimeout);

  expect(server.getTexts()).toEqual(['Photo', 'Text']);
});

it('reports upload progress', async () => {
  const app = await launchEngine(server);
  stallNextUpload(0.42);

  await app.sendMessage({ file: PHOTO });

  expect(app.getThread()).toMatchObject([{ status: 'sending', uploadProgress: 0.42 }]);
});

it('aborts a cancelled upload and continues with the next message', async () => {
  const app = await launchEngine(server);
  stallNextUpload();
  await app.sendMessage({ file: PHOTO });
  await app.sendText('Next');

  app.engine.cancelUpload(app.getThread()[0].clientId);
  await advanceTime();

  expect(server.uploadFile.mock.calls[0][1].signal.aborted).toBe(true);
  expect(app.getThread()).toMatchObject([{ text: 'Next' }, { status: 'failed' }]);
});

it('returns an upload to the queue when the device goes offline', async () => {
  const app = await launchEngine(server);
  stallNextUpload();
  await app.sendMessage({ file: PHOTO });

  app.engine.setOnline(false);

  expect(app.getThread()).toMatchObject([{ status: 'queued', uploadProgress: null }]);
});

it('keeps the message unsent after a failed upload, and sends it on retry', async () => {
  const app = await launchEngine(server);
  server.uploadFile.mockRejectedValueOnce(new TypeError('Upload failed'));
  await app.sendMessage({ file: PHOTO });
  const [message] = app.getThread();
  expect(message).toMatchObject({ status: 'queued', errorMessage: expect.any(String) });

  await app.engine.retryMessage(message.clientId);
  await advanceTime();

  expect(server.messages).toHaveLength(1);
});

it('fails the message and sends nothing when the server refuses the file', async () => {
  const app = await launchEngine(server);
  server.uploadFile.mockRejectedValueOnce(createHttpError(415, 'Choose a photo or a document.'));

  await app.sendMessage({ file: PHOTO });

  expect(app.getThread()).toMatchObject([
    { status: 'failed', errorMessage: 'Choose a photo or a document.' },
  ]);
  expect(server.getPayloads('message:send')).toEqual([]);
});

describe('a send that fails after its upload', () => {
  let app;

  beforeEach(async () => {
    app = await launchEngine(server);
    server.dropsRequests = true;
    await app.sendMessage({ file: PHOTO });
    server.dropsRequests = false;
  });

  it('reuses the storageKey, also after a restart', async () => {
    await app.restart();

    expect(server.uploadCount).toBe(1);
    expect(server.messages).toMatchObject([{ attachment: { storageKey: 'key-1' } }]);
  });

  it('uploads again if the server has removed the upload', async () => {
    server.uploadedKeys.clear();

    await app.restart();
    await advanceTime(BACKOFF.maxTimeout);

    expect(server.messages).toMatchObject([{ attachment: { storageKey: 'key-2' } }]);
  });
});

it('queues nothing and keeps no file when the message cannot be persisted', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await launchEngine(server);
  app.device.storage.setItem = () => Promise.reject(new Error('Disk is full'));

  await expect(app.sendMessage({ file: PHOTO })).rejects.toThrow('Disk is full');

  expect(app.getThread()).toEqual([]);
  expect(app.device.files.size).toBe(0);
});

it('replaces an expired signed URL in the history', async () => {
  const stored = server.storeMessage({ attachment: { storageKey: 'key', url: '/expired' } });
  const app = await launchEngine(server);
  await app.openConversation();
  stored.attachment.url = '/fresh';

  const attachment = await app.engine.refreshAttachment(app.getThread()[0]);

  expect(attachment.url).toBe('/fresh');
  expect(app.getThread()[0].attachment.url).toBe('/fresh');
});

import { API_URL, createLocalFile } from '../../../test';
import { createUploader } from '../uploads';

function uploadWith(uploadFile, options) {
  const upload = createUploader({ apiUrl: API_URL, token: 'secret', fileStore: { uploadFile } });
  return upload(createLocalFile(), options);
}

it('resolves with the response body', async () => {
  const result = await uploadWith(async () => ({ status: 201, body: '{"storageKey":"key"}' }));

  expect(result).toEqual({ storageKey: 'key' });
});

it('rejects with the server’s reason for a refusal', async () => {
  const body = JSON.stringify({ code: 'unsupported_type', message: 'Choose a photo or PDF.' });

  await expect(uploadWith(async () => ({ status: 415, body }))).rejects.toMatchObject({
    status: 415,
    message: 'Choose a photo or PDF.',
  });
});

it('rejects with network_error when the transfer fails', async () => {
  await expect(uploadWith(() => Promise.reject(new Error('Reset')))).rejects.toMatchObject({
    code: 'network_error',
  });
});

it('does not report a cancelled upload as a network error', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    uploadWith(() => Promise.reject(new Error('Aborted')), { signal: controller.signal }),
  ).rejects.toThrow('Aborted');
});

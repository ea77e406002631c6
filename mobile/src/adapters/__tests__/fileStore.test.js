// Runs on expo-file-system's in-memory Jest mock.
import { File, Paths } from 'expo-file-system';

import { fileStore, movePickedFiles } from '../fileStore';

jest.mock('expo-image', () => ({
  Image: { configureCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const USER_ID = 'user-1';

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write('content');
  return file;
}

async function writeDownload(content, destination) {
  destination.write(content);
  return destination;
}

function downloadFile(name, getUrl = async () => 'http://api.test/files/key') {
  return fileStore.downloadFile(USER_ID, { storageKey: 'key', name, getUrl });
}

beforeEach(async () => {
  await fileStore.clearUserFiles(USER_ID);
  File.downloadFileAsync = jest.fn(writeDownload);
});

it('keeps a saved file after the OS clears the cache', async () => {
  const source = createCacheFile('photo.jpg');
  const path = await fileStore.saveFile(USER_ID, source.uri);
  source.delete();
  expect(await new File(await fileStore.getFileUri(path)).text()).toBe('content');
});

it.each([
  ['行程 (final).pdf', '行程 (final).pdf'],
  ['../a.pdf', '__a.pdf'],
  ['100% #1?.pdf', '100_ _1_.pdf'],
  [`${'行'.repeat(200)}.pdf`, `${'行'.repeat(83)}.pdf`],
])('names download %# safely', async (name, expectedName) => {
  expect(new File(await downloadFile(name)).name).toBe(expectedName);
});

it('needs no URL for a cached download', async () => {
  const expectedUri = await downloadFile('a.pdf');
  expect(await downloadFile('a.pdf', () => Promise.reject(new Error('Offline')))).toBe(expectedUri);
});

it('does not cache an interrupted download', async () => {
  File.downloadFileAsync.mockImplementationOnce(async (url, destination) => {
    destination.write('partial');
    throw new Error('Connection reset');
  });
  await expect(downloadFile('a.pdf')).rejects.toThrow('Connection reset');

  expect(await new File(await downloadFile('a.pdf')).text()).toBe('http://api.test/files/key');
});

it('evicts the oldest download once the cache exceeds 200 MB', async () => {
  const content = new Uint8Array(70 * 1024 * 1024);
  File.downloadFileAsync.mockImplementation((url, destination) =>
    writeDownload(content, destination),
  );
  const uris = [];

  for (const storageKey of ['oldest', 'middle', 'newest']) {
    const getUrl = async () => `http://api.test/files/${storageKey}`;
    uris.push(await fileStore.downloadFile(USER_ID, { storageKey, name: 'a.pdf', getUrl }));
  }

  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true, true]);
});

it('clears saved, downloaded and picked files', async () => {
  const [picked] = await movePickedFiles([{ uri: createCacheFile('picked.jpg').uri }]);
  const savedUri = await fileStore.getFileUri(await fileStore.saveFile(USER_ID, picked.uri));
  const uris = [picked.uri, savedUri, await downloadFile('a.pdf')];

  await fileStore.clearUserFiles(USER_ID);

  expect(uris.filter((uri) => new File(uri).exists)).toEqual([]);
});

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { mediaPicker } from '../mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { configureCache: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function createCacheUri(name) {
  const file = new File(Paths.cache, name);
  file.write('content');
  return file.uri;
}

function mockManipulator({ width, height }) {
  const saveAsync = async () => ({ uri: createCacheUri('output.jpg') });
  const image = { width, height, saveAsync, release() {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

async function pickPhoto(properties) {
  const asset = { uri: createCacheUri('original.heic'), fileName: 'IMG_1.HEIC', ...properties };
  const context = mockManipulator(asset);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const { files } = await mediaPicker.pickPhotos();
  return { asset, files, resizeCalls: context.resize.mock.calls };
}

it.each([
  [{ width: 8000, height: 6000 }, [[{ width: 2048 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('limits the longer edge of %j to 2048 pixels', async (size, expectedCalls) => {
  expect((await pickPhoto(size)).resizeCalls).toEqual(expectedCalls);
});

it('returns a JPEG under the original stem', async () => {
  const { files } = await pickPhoto({ width: 800, height: 600 });
  expect(files).toMatchObject([{ name: 'IMG_1.jpg', mime: 'image/jpeg', bytes: 7 }]);
});

it('keeps a PNG as a PNG', async () => {
  const { files } = await pickPhoto({ fileName: 'logo.png', mimeType: 'image/png' });
  expect(files).toMatchObject([{ name: 'logo.png', mime: 'image/png' }]);
});

it('deletes the full-size copy', async () => {
  const { asset } = await pickPhoto({ width: 800, height: 600 });
  expect(new File(asset.uri).exists).toBe(false);
});

it('downscales the photos among picked documents', async () => {
  const context = mockManipulator({ width: 8000, height: 6000 });
  const assets = [
    { uri: createCacheUri('a.heic'), name: 'Pool.heic', mimeType: 'image/heic', size: 9000 },
    { uri: createCacheUri('b.pdf'), name: 'Kit.pdf', mimeType: 'application/pdf', size: 9000 },
  ];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  const { files } = await mediaPicker.pickDocuments({ mimeTypes: [] });

  expect(context.resize.mock.calls).toEqual([[{ width: 2048 }]]);
  expect(files).toMatchObject([
    { name: 'Pool.jpg', bytes: 7 },
    { name: 'Kit.pdf', bytes: 9000 },
  ]);
});

it('reports a denied permission', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await mediaPicker.pickPhotos()).toEqual({ status: 'denied', files: [] });
});

it('reports a cancelled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await mediaPicker.pickPhotos()).toEqual({ status: 'cancelled', files: [] });
});

import { createSocketPushGateway } from '../src/adapters/pushGateway';
import { createImage } from './factories';

export { createFakePushGateway } from '../dev/adapters/fakePushGateway';

/** Creates in-memory adapters of jest.fn() functions. Pickers resolve as cancelled. */
export function createFakeAdapters({ token = null } = {}) {
  let storedToken = token;
  let savedFileCount = 0;
  const createPicker = () => jest.fn(async () => ({ status: 'cancelled', files: [] }));
  const image = createImage({ storageKey: 'uploaded-key' });
  return {
    tokenStore: {
      getToken: jest.fn(async () => storedToken),
      setToken: jest.fn(async (newToken) => {
        storedToken = newToken;
      }),
      deleteToken: jest.fn(async () => {
        storedToken = null;
      }),
    },
    fileStore: {
      saveFile: jest.fn(async (userId) => `users/${userId}/file-${++savedFileCount}`),
      getFileUri: jest.fn(async (path) => `file:///documents/${path}`),
      deleteFile: jest.fn(async () => {}),
      uploadFile: jest.fn(async () => ({
        status: 201,
        body: JSON.stringify({ ...image, signedUrl: image.url }),
      })),
      downloadFile: jest.fn(async (userId, { name }) => `file:///cache/${name}`),
      openFile: jest.fn(async () => {}),
      clearUserFiles: jest.fn(async () => {}),
    },
    mediaPicker: {
      pickPhotos: createPicker(),
      takePhoto: createPicker(),
      pickDocuments: createPicker(),
    },
    location: {
      getCoordinates: jest.fn(async () => ({ status: 'granted', lat: 38.72, lng: -9.14 })),
    },
    openSettings: jest.fn(async () => {}),
    createPushGateway: createSocketPushGateway,
  };
}

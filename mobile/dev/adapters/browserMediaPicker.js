import { getDocumentAsync } from 'expo-document-picker';

async function convertFile(file) {
  const { name, type, size } = file;
  const localFile = { uri: URL.createObjectURL(file), name, mime: type, bytes: size };
  // Browsers cannot decode every format that the server accepts, such as HEIC.
  const bitmap = await createImageBitmap(file).catch(() => null);
  return { ...localFile, width: bitmap?.width, height: bitmap?.height };
}

async function chooseFiles(type, multiple) {
  const { canceled, assets } = await getDocumentAsync({ type, multiple, base64: false });
  if (canceled) return { status: 'cancelled', files: [] };
  return {
    status: 'picked',
    files: await Promise.all(assets.map(({ file }) => convertFile(file))),
  };
}

/** Picks every kind of media with the browser's file chooser. */
export const browserMediaPicker = {
  pickPhotos: ({ limit = 1 } = {}) => chooseFiles('image/*', limit > 1),
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? { status: 'denied', files: [] } : chooseFiles('image/*', false);
  },
  pickDocuments: ({ mimeTypes }) => chooseFiles(mimeTypes, true),
};

import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { movePickedFiles } from './fileStore';

/**
 * @typedef {{uri: string, name: string, mime: string, bytes: number, width?: number, height?: number}} LocalFile
 * @typedef {{status: 'picked' | 'cancelled' | 'denied', files: LocalFile[]}} PickResult
 */

const MAX_PHOTO_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

const JPEG = { format: SaveFormat.JPEG, extension: 'jpg', mime: 'image/jpeg' };
const PNG = { format: SaveFormat.PNG, extension: 'png', mime: 'image/png' };

const CANCELLED = { status: 'cancelled', files: [] };
const DENIED = { status: 'denied', files: [] };

/** Re-encodes `photo` so that its longer edge is at most MAX_PHOTO_EDGE_PIXELS. */
async function downscalePhoto(photo) {
  // As a JPEG, a logo's transparent background would turn black on Android.
  const { format, extension, mime } = photo.mime === PNG.mime ? PNG : JPEG;
  const context = ImageManipulator.manipulate(photo.uri);
  // The document picker reports no dimensions.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_PHOTO_EDGE_PIXELS) {
    const longerEdge = original.width > original.height ? 'width' : 'height';
    context.resize({ [longerEdge]: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  context.release();
  original.release();
  image.release();
  const baseName = photo.name?.replace(/\.[^.]+$/, '') ?? 'Photo';
  const bytes = new File(uri).size;
  return { uri, name: `${baseName}.${extension}`, mime, bytes, width, height };
}

async function convertPhotoResult({ canceled, assets }) {
  if (canceled) return CANCELLED;
  const files = [];
  // Sequential, so only one full-size bitmap is in memory at a time.
  for (const { uri, fileName, mimeType } of assets) {
    files.push(await downscalePhoto({ uri, name: fileName, mime: mimeType }));
    // The picker's own full-size copy, which still has its location metadata.
    new File(uri).delete();
  }
  return { status: 'picked', files: await movePickedFiles(files) };
}

/** Downscales the photos among `documents`, and leaves their source files, which may be the user's. */
async function downscaleDocumentPhotos(documents) {
  const files = [];
  for (const document of documents) {
    const isPhoto = document.mime?.startsWith('image/') && document.bytes > 0;
    files.push(...(isPhoto ? await movePickedFiles([await downscalePhoto(document)]) : [document]));
  }
  return files;
}

export const mediaPicker = {
  /**
   * Opens the photo library. `cropToSquare` requires a `limit` of 1.
   * @returns {Promise<PickResult>}
   */
  async pickPhotos({ limit = 1, cropToSquare = false } = {}) {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) return DENIED;
    return convertPhotoResult(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
        allowsEditing: cropToSquare,
        aspect: [1, 1],
      }),
    );
  },

  /** @returns {Promise<PickResult>} */
  async takePhoto({ cropToSquare = false } = {}) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return DENIED;
    return convertPhotoResult(
      await ImagePicker.launchCameraAsync({ allowsEditing: cropToSquare, aspect: [1, 1] }),
    );
  },

  /** @returns {Promise<PickResult>} */
  async pickDocuments({ mimeTypes }) {
    // Android's copy lies outside the cache that Expo Go can read; its content URI is readable.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({
      type: mimeTypes,
      multiple: true,
      copyToCacheDirectory,
    });
    if (canceled) return CANCELLED;
    const files = assets.map(({ uri, name, mimeType, size }) => ({
      uri,
      name,
      mime: mimeType,
      bytes: size ?? new File(uri).size,
    }));
    const documents = copyToCacheDirectory ? await movePickedFiles(files) : files;
    return { status: 'picked', files: await downscaleDocumentPhotos(documents) };
  },
};

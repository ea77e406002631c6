import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** The limit of each cache: downloads, picked files and images. */
const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const MAX_FILE_NAME_BYTES = 255;
const PICKED_FILES_PATH = 'picked';

// Android bounds the image cache itself; on iOS it is unlimited by default.
if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_CACHE_BYTES });

const getUserPath = (userId) => `users/${userId}`;

/** Replaces the characters that a path or file URI would interpret, and shortens a long stem. */
function sanitizeFileName(name) {
  const safeName = name.replace(/^\.+|[/\\:*?"<>|#%[\]{}^`]/g, '_');
  const extension = Paths.extname(safeName);
  const stem = [...safeName.slice(0, safeName.length - extension.length)];
  const encoder = new TextEncoder();
  while (encoder.encode(stem.join('') + extension).length > MAX_FILE_NAME_BYTES) stem.pop();
  return stem.join('') + extension;
}

function createDirectory(...segments) {
  const directory = new Directory(...segments);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Deletes the oldest entries of `cacheDirectory` until the rest fit MAX_CACHE_BYTES. */
function evictOldestEntries(cacheDirectory) {
  const newestFirst = cacheDirectory
    .list()
    .map((entry) => ({ entry, info: entry.info() }))
    .sort((first, second) => second.info.modificationTime - first.info.modificationTime);
  let totalBytes = 0;
  for (const { entry, info } of newestFirst) {
    totalBytes += info.size;
    if (totalBytes > MAX_CACHE_BYTES) entry.delete();
  }
}

/** Moves a picker's `files` to a directory that is bounded, and cleared on signing out. */
export function movePickedFiles(files) {
  const directory = createDirectory(Paths.cache, PICKED_FILES_PATH);
  evictOldestEntries(directory);
  return Promise.all(
    files.map(async (file) => {
      const destination = new File(directory, `${randomUUID()}${Paths.extname(file.uri)}`);
      await new File(file.uri).move(destination);
      return { ...file, uri: destination.uri };
    }),
  );
}

export const fileStore = {
  /**
   * Copies `uri` to the document directory, which the OS never clears. Resolves with a relative
   * path, because iOS changes the absolute one on app updates.
   */
  async saveFile(userId, uri) {
    createDirectory(Paths.document, getUserPath(userId));
    const path = `${getUserPath(userId)}/${randomUUID()}${Paths.extname(uri)}`;
    await new File(uri).copy(new File(Paths.document, path));
    return path;
  },

  /** Resolves a path from saveFile to a URI that can be displayed or uploaded. */
  async getFileUri(path) {
    return new File(Paths.document, path).uri;
  },

  async deleteFile(path) {
    deleteIfExists(new File(Paths.document, path));
  },

  /**
   * Posts `file` as multipart form data. `onProgress` receives a fraction from 0 to 1.
   * @returns {Promise<{status: number, body: string}>} Any HTTP status; rejects without one.
   */
  uploadFile(url, file, { headers, onProgress, signal }) {
    return new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mime,
      // The part carries the on-disk name, so the display name is a separate field.
      parameters: { name: file.name },
      // An iOS background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
  },

  /** Resolves with the URI of a cached copy named `name`. Only a cache miss awaits `getUrl()`. */
  async downloadFile(userId, { getUrl, storageKey, name }, { onProgress, signal } = {}) {
    const cacheDirectory = createDirectory(Paths.cache, getUserPath(userId));
    const directory = createDirectory(cacheDirectory, sanitizeFileName(storageKey));
    const file = new File(directory, sanitizeFileName(name));
    if (file.exists) return file.uri;

    const url = await getUrl();
    // Android streams into the destination, so an interrupted download must not use the final name.
    const partialFile = await File.downloadFileAsync(url, new File(directory, '.partial'), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten / totalBytes),
    });
    await partialFile.move(file);
    evictOldestEntries(cacheDirectory);
    return file.uri;
  },

  /** Opens a local file in the system viewer. */
  openFile(uri, { name, mime }) {
    return shareAsync(uri, { mimeType: mime, dialogTitle: name });
  },

  async clearUserFiles(userId) {
    deleteIfExists(new Directory(Paths.document, getUserPath(userId)));
    deleteIfExists(new Directory(Paths.cache, getUserPath(userId)));
    deleteIfExists(new Directory(Paths.cache, PICKED_FILES_PATH));
    await Image.clearDiskCache();
  },
};

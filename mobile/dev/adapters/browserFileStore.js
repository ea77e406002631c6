const openCache = () => caches.open('files');

async function fetchOk(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return response;
}

async function createObjectUrl(response) {
  return URL.createObjectURL(await response.blob());
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const browserFileStore = {
  async saveFile(userId, uri) {
    const path = `/users/${userId}/${crypto.randomUUID()}`;
    const cache = await openCache();
    await cache.put(path, await fetchOk(uri));
    return path;
  },

  async getFileUri(path) {
    return createObjectUrl(await caches.match(path));
  },

  async deleteFile(path) {
    const cache = await openCache();
    await cache.delete(path);
  },

  async uploadFile(url, file, { headers, onProgress, signal }) {
    const form = new FormData();
    form.append('file', await (await fetchOk(file.uri)).blob(), 'upload');
    form.append('name', file.name);
    signal?.throwIfAborted();
    // fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error('Upload failed without a response'));
      request.onabort = () => reject(signal.reason);
      signal?.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  async downloadFile(userId, { getUrl, storageKey }, { onProgress, signal } = {}) {
    const path = `/users/${userId}/${storageKey}`;
    const cache = await openCache();
    if (!(await cache.match(path)))
      await cache.put(path, await fetchOk(await getUrl(), { signal }));
    onProgress?.(1);
    return createObjectUrl(await cache.match(path));
  },

  async openFile(uri, { name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async clearUserFiles(userId) {
    const cache = await openCache();
    const requests = await cache.keys();
    const userRequests = requests.filter(({ url }) => url.includes(`/users/${userId}/`));
    await Promise.all(userRequests.map((request) => cache.delete(request)));
  },
};

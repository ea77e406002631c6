import { use } from 'react';

import { ApiContext } from './ApiContext';
import { getRequestHeaders } from './client';
import { createNetworkError, createResponseError } from './errors';

/** Creates the function that posts a local file to /uploads through `fileStore`. */
export function createUploader({ apiUrl, token, fileStore, onError }) {
  async function postFile(file, { onProgress, signal }) {
    const options = { headers: getRequestHeaders(token), onProgress, signal };
    const { status, body } = await fileStore
      .uploadFile(`${apiUrl}/uploads`, file, options)
      .catch((error) => {
        throw signal?.aborted ? error : createNetworkError(error);
      });
    if (status >= 400) throw createResponseError(status, body);
    return JSON.parse(body);
  }

  /**
   * Resolves with the response body. Rejects with an ApiError unless `signal` was aborted.
   * @param {{uri: string, name: string, mime: string}} file
   * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
   */
  return async function uploadFile(file, options = {}) {
    try {
      return await postFile(file, options);
    } catch (error) {
      onError?.(error);
      throw error;
    }
  };
}

export function useUploadFile() {
  return use(ApiContext).uploadFile;
}

import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../../../adapters';
import { ApiError, useIsOnline, useResolveUrl } from '../../../api';
import { useAccount } from '../../../auth';
import { useToast } from '../../../components';
import { useChatEngine } from '../ChatContext';

const REMOVED_ERROR = { status: 404, code: 'not_found', message: 'This file has been removed.' };

/** Opens a message's file in the system viewer, downloading it unless it is queued or cached. */
function useDownload(message) {
  const engine = useChatEngine();
  const { fileStore } = useAdapters();
  const { id: userId } = useAccount();
  const isOnline = useIsOnline();
  const resolveUrl = useResolveUrl();
  const toast = useToast();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** The message's own URL may have expired. */
  async function getUrl() {
    setProgress(0);
    const attachment = await engine.refreshAttachment(message);
    if (!attachment) throw new ApiError(REMOVED_ERROR);
    return resolveUrl(attachment.url);
  }

  function reportFailure(error) {
    if (!isOnline) toast.error('You’re offline. This file will open once you reconnect.');
    else if (error instanceof ApiError) toast.error(error);
    else toast.error('That file couldn’t be opened.', { label: 'Retry', onPress: openFile });
  }

  async function openFile() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { uri: queuedUri, storageKey, name, mime } = message.attachment;
    try {
      const uri =
        queuedUri ??
        (await fileStore.downloadFile(
          userId,
          { storageKey, name, getUrl },
          { signal, onProgress: (fraction) => !signal.aborted && setProgress(fraction) },
        ));
      if (signal.aborted) return;
      setProgress(null);
      await fileStore.openFile(uri, { name, mime });
    } catch (error) {
      if (signal.aborted) return;
      setProgress(null);
      reportFailure(error);
    }
  }

  function cancelDownload() {
    controllerRef.current.abort();
    setProgress(null);
  }

  return { progress, openFile, cancelDownload };
}

/** Names `message`'s attachment for an accessible label, such as "unsent photo Terrace.jpg". */
export function describeAttachment({ attachment, status }) {
  const words = [status && 'unsent', attachment.kind === 'image' && 'photo', attachment.name];
  return words.filter(Boolean).join(' ');
}

/**
 * Returns the current action on `message`'s attachment: open it in the system viewer, or cancel
 * its transfer.
 *
 * @returns {{label: string, onPress: () => void, transfer?: {label: string, progress: number}}}
 */
export function useAttachmentAction(message) {
  const engine = useChatEngine();
  const download = useDownload(message);
  const subject = describeAttachment(message);

  if (typeof message.uploadProgress === 'number') {
    return {
      label: `Cancel upload of ${message.attachment.name}`,
      onPress: () => engine.cancelUpload(message.clientId),
      transfer: { label: 'Uploading', progress: message.uploadProgress },
    };
  }
  if (download.progress !== null) {
    return {
      label: `Cancel download of ${subject}`,
      onPress: download.cancelDownload,
      transfer: { label: 'Downloading', progress: download.progress },
    };
  }
  return { label: `Open ${subject}`, onPress: download.openFile };
}

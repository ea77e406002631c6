import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '../../adapters';
import { useUploadFile } from '../../api';
import { useToast } from '../overlays/Toast';
import { useSettingsPrompt } from '../overlays/useSettingsPrompt';

/** The mutation key by which a form finds out that one of its images is still uploading. */
export const IMAGE_UPLOAD_KEY = ['imageUpload'];

/** Picks a photo, uploads it and calls `onUploaded(response)`. */
export function useImageUpload({ cropToSquare, onUploaded }) {
  const { mediaPicker } = useAdapters();
  const uploadFile = useUploadFile();
  const promptForSettings = useSettingsPrompt();
  const toast = useToast();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey: IMAGE_UPLOAD_KEY,
    mutationFn: (file) => uploadFile(file, { onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess: (response) => onUploaded(response),
  });

  async function pickImage() {
    try {
      const { status, files } = await mediaPicker.pickPhotos({ cropToSquare });
      if (status === 'denied') await promptForSettings('photos');
      if (status === 'picked') upload.mutate(files[0]);
    } catch {
      toast.error('That photo couldn’t be opened. Try another one.');
    }
  }

  return {
    pickImage,
    retryUpload: () => upload.mutate(upload.variables),
    resetUpload: upload.reset,
    localUri: upload.isError ? undefined : upload.variables?.uri,
    isUploading: upload.isPending,
    uploadError: upload.error,
    progress,
  };
}

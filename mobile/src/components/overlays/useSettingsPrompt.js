import { useAdapters } from '../../adapters';
import { useConfirm } from './ConfirmDialog';

const PROMPTS = {
  photos: {
    title: 'Allow access to your photos',
    message: 'Staytale can’t open your photo library. You can allow it in Settings.',
  },
  camera: {
    title: 'Allow access to your camera',
    message: 'Staytale can’t use your camera. You can allow it in Settings.',
  },
};

/** Returns `promptForSettings('photos' | 'camera')`, for when that permission is denied. */
export function useSettingsPrompt() {
  const { openSettings } = useAdapters();
  const confirm = useConfirm();
  return async function promptForSettings(permission) {
    const isConfirmed = await confirm({
      ...PROMPTS[permission],
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSettings();
  };
}

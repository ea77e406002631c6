import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAdapters } from '../../../adapters';
import { ActionSheet, IconButton, useSettingsPrompt, useToast } from '../../../components';
import { formatCount } from '../../../lib';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { AttachmentPreview } from './AttachmentPreview';
import { ACCEPTED_MIME_TYPES, checkFiles } from './fileTypes';

const MAX_PHOTO_COUNT = 10;

function formatRejections([firstMessage, ...otherMessages]) {
  if (otherMessages.length === 0) return firstMessage;
  return `${firstMessage} ${formatCount(otherMessages.length, 'other file')} can’t be sent either.`;
}

/**
 * Picks photos or documents and previews them. `onSend({file, text})` queues one, and rejects if it
 * could not be saved.
 */
export function AttachButton({ onSend }) {
  const { colors } = useTheme();
  const { mediaPicker } = useAdapters();
  const toast = useToast();
  const promptForSettings = useSettingsPrompt();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [selections, setSelections] = useState([]);

  async function selectFiles(openPicker, permission) {
    setIsPicking(true);
    try {
      const { status, files } = await openPicker();
      if (status === 'denied') promptForSettings(permission);
      const { acceptedFiles, rejectionMessages } = checkFiles(files);
      if (rejectionMessages.length > 0) toast.error(formatRejections(rejectionMessages));
      setSelections(acceptedFiles.map((file) => ({ file, text: '' })));
    } catch {
      toast.error('That file couldn’t be opened. Try another one.');
    }
    setIsPicking(false);
  }

  const actions = [
    {
      label: 'Photo library',
      description: `Up to ${MAX_PHOTO_COUNT} at a time`,
      icon: 'image-multiple-outline',
      onPress: () =>
        selectFiles(() => mediaPicker.pickPhotos({ limit: MAX_PHOTO_COUNT }), 'photos'),
    },
    {
      label: 'Camera',
      description: 'Take a photo now',
      icon: 'camera-outline',
      onPress: () => selectFiles(() => mediaPicker.takePhoto(), 'camera'),
    },
    {
      label: 'Document',
      description: 'A PDF or Word file',
      icon: 'file-document-outline',
      onPress: () =>
        selectFiles(() => mediaPicker.pickDocuments({ mimeTypes: ACCEPTED_MIME_TYPES })),
    },
  ];

  return (
    <>
      {isPicking ? (
        <ActivityIndicator
          aria-label="Preparing files"
          color={colors.onSurfaceVariant}
          style={styles.spinner}
        />
      ) : (
        <IconButton icon="plus" label="Attach" size={24} onPress={() => setIsMenuVisible(true)} />
      )}
      <ActionSheet
        visible={isMenuVisible}
        title="Attach"
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
      <AttachmentPreview selections={selections} onChange={setSelections} onSend={onSend} />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });

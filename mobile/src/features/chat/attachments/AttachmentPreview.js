import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton, Sheet, Text, Touchable, useConfirm, useToast } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { isWithinTextLimit, MessageInput } from '../conversation/MessageInput';
import { FileIcon } from './FileIcon';
import { formatFileDetails } from './fileTypes';

const THUMBNAIL_SIZE = 56;

function getTitle(selections) {
  const noun = selections.every(({ file }) => file.kind === 'image') ? 'photo' : 'file';
  return selections.length === 1 ? `Send ${noun}` : `Send ${selections.length} ${noun}s`;
}

function LargePreview({ file, onRemove }) {
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      {file.kind === 'image' ? (
        <Image
          source={{ uri: file.uri }}
          contentFit="contain"
          accessibilityLabel={file.name}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.document}>
          <FileIcon file={file} size={88} />
          <Text variant="cardTitle" align="center" numberOfLines={3} style={styles.name}>
            {file.name}
          </Text>
          <Text variant="bodySmall" muted>
            {formatFileDetails(file)}
          </Text>
        </View>
      )}
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${file.name}`}
          variant="overlay"
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

function ThumbnailStrip({ selections, activeIndex, onSelect }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {selections.map(({ file }, index) => (
        <Touchable
          key={file.uri}
          role="tab"
          aria-label={`Preview ${file.name}`}
          aria-selected={index === activeIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnailFrame, index === activeIndex && styles.activeFrame]}
        >
          {file.kind === 'image' ? (
            <Image source={{ uri: file.uri }} accessibilityLabel="" style={styles.thumbnail} />
          ) : (
            <FileIcon file={file} size={THUMBNAIL_SIZE} />
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

/**
 * Keeps its own text. State that passes through the sheet's portal arrives a render late, and a
 * native input then reverts each keystroke first, which moves the cursor and breaks autocorrect.
 */
function CaptionInput({ selection: { file, text }, onChangeText, ...props }) {
  const [typedTextByUri, setTypedTextByUri] = useState({});

  function handleChangeText(nextText) {
    setTypedTextByUri({ ...typedTextByUri, [file.uri]: nextText });
    onChangeText(nextText);
  }

  return (
    <MessageInput
      label="Caption"
      placeholder="Add a caption"
      value={typedTextByUri[file.uri] ?? text}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}

/** A sheet that shows the `selections`, each `{file, text}`, with a caption field for each. */
export function AttachmentPreview({ selections, onChange, onSend }) {
  const confirm = useConfirm();
  const toast = useToast();
  const [activeUri, setActiveUri] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const activeSelection = selections.find(({ file }) => file.uri === activeUri) ?? selections[0];
  const hasSeveral = selections.length > 1;

  async function handleClose() {
    const isConfirmed =
      selections.every(({ text }) => !text.trim()) ||
      (await confirm({
        title: 'Discard without sending?',
        message: 'Your caption will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (isConfirmed) onChange([]);
  }

  async function handleSend() {
    const overlongSelection = selections.find(({ text }) => !isWithinTextLimit(text));
    if (overlongSelection) {
      setActiveUri(overlongSelection.file.uri);
      return;
    }
    setIsSaving(true);
    const results = await Promise.allSettled(selections.map((selection) => onSend(selection)));
    const unsavedSelections = selections.filter((_, index) => results[index].status === 'rejected');
    if (unsavedSelections.length > 0) {
      toast.error('That file couldn’t be saved for sending. Free up some space and try again.');
    }
    onChange(unsavedSelections);
    setIsSaving(false);
  }

  function handleCaptionChange(text) {
    onChange(
      selections.map((selection) =>
        selection === activeSelection ? { ...activeSelection, text } : selection,
      ),
    );
  }

  function handleRemove() {
    onChange(selections.filter((selection) => selection !== activeSelection));
  }

  return (
    <Sheet
      visible={Boolean(activeSelection)}
      title={getTitle(selections)}
      fullHeight
      onClose={handleClose}
      footer={
        <CaptionInput
          selection={activeSelection}
          sendLabel={getTitle(selections)}
          canSend={!isSaving}
          onChangeText={handleCaptionChange}
          onSend={handleSend}
        />
      }
    >
      {activeSelection && (
        <LargePreview file={activeSelection.file} onRemove={hasSeveral && handleRemove} />
      )}
      {hasSeveral && (
        <ThumbnailStrip
          selections={selections}
          activeIndex={selections.indexOf(activeSelection)}
          onSelect={(index) => setActiveUri(selections[index].file.uri)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  document: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  name: { marginTop: spacing.md, maxWidth: '100%' },
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  strip: { flexGrow: 0 },
  stripContent: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  thumbnailFrame: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  activeFrame: { borderColor: colors.accent },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
}));

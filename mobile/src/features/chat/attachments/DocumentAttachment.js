import { Column, ProgressBar, Text, Touchable } from '../../../components';
import { joinDetails } from '../../../lib';
import { createStyles, spacing } from '../../../theme';
import { FileIcon } from './FileIcon';
import { formatFileDetails } from './fileTypes';
import { useAttachmentAction } from './useAttachmentAction';

/** A message's document with its transfer state. `detail` follows the type and size. */
export function DocumentAttachment({ message, detail, onLongPress, style }) {
  const styles = useStyles();
  const { attachment } = message;
  const { label, onPress, transfer } = useAttachmentAction(message);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.card, style]}
    >
      <FileIcon file={attachment} icon={transfer && 'close'} />
      <Column style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {attachment.name}
        </Text>
        {transfer ? (
          <ProgressBar {...transfer} style={styles.progress} />
        ) : (
          <Text variant="caption" muted>
            {joinDetails(formatFileDetails(attachment), detail)}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  progress: { marginVertical: 6 },
}));

import { View } from 'react-native';

import { useResolveUrl } from '../../../api';
import { Icon, RemoteImage, Row, Text, Touchable, useOpenLink } from '../../../components';
import { formatBytes } from '../../../lib';
import { createStyles, radius, spacing } from '../../../theme';
import { REPORT_TARGETS } from '../../safety';
import { LinkTile } from './LinkTile';

function ReportedFile({ file }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const url = useResolveUrl()(file.signedUrl);
  if (file.kind === 'file') {
    return (
      <LinkTile
        icon="file-document-outline"
        title={file.name}
        subtitle={formatBytes(file.bytes)}
        url={url}
      />
    );
  }
  return (
    <Touchable role="link" aria-label="Open the reported picture" onPress={() => openLink(url)}>
      <RemoteImage thumbnail image={file} style={styles.image} />
    </Touchable>
  );
}

/** The target's text and file as they were when `report` was sent. */
export function ReportedContent({ report: { targetType, contentText, contentFile } }) {
  const styles = useStyles();
  const { noun, icon } = REPORT_TARGETS[targetType];
  const lines = contentText.split('\n');
  // Every target but a message starts with its title or name.
  const title = targetType === 'message' ? null : lines.shift();
  const body = lines.join('\n');
  return (
    <View style={styles.frame}>
      <Row gap="xs">
        <Icon name={icon} size={16} color="onSurfaceVariant" />
        <Text variant="captionStrong" muted>
          Reported {noun}
        </Text>
      </Row>
      {contentFile && <ReportedFile file={contentFile} />}
      {title && <Text variant="label">{title}</Text>}
      {body ? (
        <Text selectable variant="bodySmall">
          {body}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  image: { height: 120, borderRadius: spacing.sm },
}));

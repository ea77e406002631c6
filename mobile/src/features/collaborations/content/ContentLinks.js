import { View } from 'react-native';

import {
  Icon,
  ListGroup,
  ListRow,
  StatusChip,
  Text,
  Touchable,
  useOpenLink,
} from '../../../components';
import { formatDeliverable, PLATFORMS } from '../../../lib';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';
import { formatPostUrl } from './postUrls';

function PostLinks({ urls }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  if (urls.length === 0) return null;
  return (
    <View style={styles.links}>
      {urls.map((url) => (
        <Touchable key={url} role="link" style={styles.link} onPress={() => openLink(url)}>
          <Text variant="bodySmall" numberOfLines={1} ellipsizeMode="middle" style={styles.url}>
            {formatPostUrl(url)}
          </Text>
          <Icon name="open-in-new" size={18} color="accentText" />
        </Touchable>
      ))}
    </View>
  );
}

function LinkCountChip({ linkCount, expectedCount }) {
  if (linkCount === 0) return <StatusChip label="No link" />;
  if (linkCount === expectedCount) return <StatusChip label="Linked" icon="check" tone="success" />;
  return <StatusChip label={`${linkCount} of ${expectedCount}`} tone="warning" />;
}

/** Each deliverable with the links that the server matched to it, then any other links. */
export function ContentLinks({ collaboration }) {
  const { terms, postUrls, postDeliverableIndexes } = collaboration;
  const listUrls = (deliverableIndex) =>
    postUrls.filter((_, index) => postDeliverableIndexes[index] === deliverableIndex);
  const otherUrls = listUrls(null);
  return (
    <ListGroup>
      {terms.deliverables.map((deliverable, index) => (
        <View key={index}>
          <ListRow
            leading={<Icon name={PLATFORMS[deliverable.platform].icon} size={22} />}
            title={formatDeliverable(deliverable)}
            subtitle={PLATFORMS[deliverable.platform].label}
            trailing={
              <LinkCountChip linkCount={listUrls(index).length} expectedCount={deliverable.count} />
            }
          />
          <PostLinks urls={listUrls(index)} />
        </View>
      ))}
      {otherUrls.length > 0 && (
        <View>
          <ListRow leading={<Icon name="link-variant" size={22} />} title="Other posts" />
          <PostLinks urls={otherUrls} />
        </View>
      )}
    </ListGroup>
  );
}

const useStyles = createStyles((colors) => ({
  links: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  url: { flex: 1 },
}));

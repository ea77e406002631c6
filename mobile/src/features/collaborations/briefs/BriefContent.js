import { StyleSheet } from 'react-native';

import {
  AdLabelNotice,
  Column,
  Divider,
  Guideline,
  Hashtags,
  Icon,
  Notice,
  Row,
  StatusChip,
  Text,
} from '../../../components';
import { formatDate, formatHashtags, joinDetails } from '../../../lib';
import { useTheme } from '../../../theme';
import { compareItems } from './history';

function Deadline({ deadline, previousDeadline = deadline }) {
  const isChanged = deadline !== previousDeadline;
  return (
    <Row gap="md">
      <Icon name="calendar-clock-outline" size={22} color="onSurfaceVariant" />
      <Row wrap flex={1} gap="xs">
        <Text>
          Post by <Text variant="bodyStrong">{formatDate(deadline)}</Text>
        </Text>
        {isChanged && (
          <Text
            muted
            aria-label={`Previously ${formatDate(previousDeadline)}`}
            style={styles.removed}
          >
            {formatDate(previousDeadline)}
          </Text>
        )}
      </Row>
      {isChanged && <StatusChip label="Changed" tone="accent" />}
    </Row>
  );
}

function Guidelines({ kind, items, previousItems }) {
  const { colors } = useTheme();
  const { added, removed } = compareItems(items, previousItems);
  return (
    <>
      {items.map((text, index) => (
        <Guideline
          key={index}
          kind={kind}
          text={text}
          trailing={added.includes(text) && <StatusChip label="New" tone="accent" />}
        />
      ))}
      {removed.map((text, index) => (
        <Guideline
          key={index}
          kind={kind}
          text={text}
          textStyle={[styles.removed, { color: colors.onSurfaceVariant }]}
          trailing={<StatusChip label="Removed" />}
        />
      ))}
    </>
  );
}

function HashtagChanges({ hashtags, previousHashtags }) {
  const { added, removed } = compareItems(hashtags, previousHashtags);
  if (hashtags.length + removed.length === 0) return null;
  const summary = joinDetails(
    added.length > 0 && `Added ${formatHashtags(added)}`,
    removed.length > 0 && `Removed ${formatHashtags(removed)}`,
  );
  return (
    <Column gap="xs">
      <Divider />
      {hashtags.length > 0 && <Hashtags hashtags={hashtags} highlighted={added} />}
      {summary ? (
        <Text variant="caption" muted>
          {summary}
        </Text>
      ) : null}
    </Column>
  );
}

/** A brief's terms for a card, marking what differs from `previousBrief`. */
export function BriefContent({ brief, previousBrief }) {
  const hasGuidelines = [brief, previousBrief].some(
    (entry) => entry && entry.dos.length + entry.donts.length > 0,
  );
  return (
    <>
      <Deadline deadline={brief.deadline} previousDeadline={previousBrief?.deadline} />
      {hasGuidelines && <Divider />}
      <Guidelines kind="do" items={brief.dos} previousItems={previousBrief?.dos} />
      <Guidelines kind="dont" items={brief.donts} previousItems={previousBrief?.donts} />
      <HashtagChanges hashtags={brief.hashtags} previousHashtags={previousBrief?.hashtags} />
      {brief.comment ? (
        <Notice tone="neutral" icon="comment-quote-outline" message={brief.comment} />
      ) : null}
      <AdLabelNotice compact />
    </>
  );
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: 'line-through' },
});

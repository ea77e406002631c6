import { View } from 'react-native';

import { Column, Row, Section, Text } from '../../../components';
import { formatDateTime } from '../../../lib';
import { createStyles, radius, spacing } from '../../../theme';
import { formatPartyName, getPartyByUserId } from '../parties';

/** Keyed by action; the first entry has none and is keyed by the collaboration's origin. */
const DESCRIPTIONS = {
  application: 'applied',
  request: 'sent a request',
  accept: 'accepted',
  decline: 'declined',
  withdraw: 'withdrew the application',
  issue_brief: 'sent a brief',
  reply: 'sent a content plan',
  request_changes: 'asked for changes',
  approve: 'approved the plan',
  post_content: 'shared content links',
  complete: 'marked it complete',
  cancel: 'cancelled',
};

function getDescription({ origin, timeline }, entry) {
  const isRevision =
    entry.action === 'issue_brief' &&
    entry !== timeline.find(({ action }) => action === 'issue_brief');
  return isRevision ? 'revised the brief' : DESCRIPTIONS[entry.action ?? origin];
}

export function Timeline({ collaboration, role }) {
  const styles = useStyles();
  const { timeline } = collaboration;
  return (
    <Section title="Timeline">
      <View>
        {timeline.map((entry, index) => {
          const isLast = index === timeline.length - 1;
          const actor = getPartyByUserId(collaboration, entry.actorUserId);
          return (
            <Row key={entry.id} gap="md" align="stretch">
              <Column align="center" style={styles.rail}>
                <View style={[styles.dot, isLast && styles.lastDot]} />
                {!isLast && <View style={styles.line} />}
              </Column>
              <Column flex={1} style={!isLast && styles.entry}>
                <Text variant="bodySmall">
                  {formatPartyName(actor, role)} {getDescription(collaboration, entry)}
                </Text>
                <Text variant="caption" muted>
                  {formatDateTime(entry.createdAt)}
                </Text>
              </Column>
            </Row>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  rail: { width: 22 },
  dot: {
    width: 10,
    height: 10,
    marginVertical: 5,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  lastDot: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.outlineVariant },
  entry: { paddingBottom: spacing.lg },
}));

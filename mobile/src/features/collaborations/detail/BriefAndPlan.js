import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Section, Text } from '../../../components';
import { spacing } from '../../../theme';
import { BriefSection } from '../briefs/BriefSection';
import { EntryCard } from '../briefs/EntryCard';
import { getLatestEntry } from '../briefs/history';

/** An open change request, the content plan and the current brief, with the newest first. */
export function BriefAndPlan({ collaboration }) {
  const { id, briefVersions: entries } = collaboration;
  const latestEntry = entries.at(-1);
  const reply = getLatestEntry(entries, 'reply');
  const isReplyCurrent = reply?.version === latestEntry.version;

  const plan = reply && (
    <Section title="Content plan">
      {!isReplyCurrent && (
        <Text variant="bodySmall" muted>
          Written for version {reply.version} of the brief.
        </Text>
      )}
      <EntryCard collaboration={collaboration} entry={reply} hasByline={false} />
    </Section>
  );
  const historyLink = (
    <Button
      variant="link"
      label={`History (${entries.length})`}
      onPress={() => router.push(`/collaboration/${id}/history`)}
      style={styles.historyLink}
    />
  );

  return (
    <>
      {latestEntry.kind === 'change_request' && (
        <EntryCard collaboration={collaboration} entry={latestEntry} />
      )}
      {isReplyCurrent && plan}
      <BriefSection collaboration={collaboration} action={historyLink} />
      {!isReplyCurrent && plan}
    </>
  );
}

// The link's touch target must not make the heading row taller than the others.
const styles = StyleSheet.create({ historyLink: { marginVertical: -spacing.sm } });

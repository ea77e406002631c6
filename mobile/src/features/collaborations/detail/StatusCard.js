import { StyleSheet } from 'react-native';

import {
  Card,
  CollaborationStateChip,
  Column,
  Divider,
  Notice,
  Row,
  Text,
} from '../../../components';
import { formatDate } from '../../../lib';
import { getDeadlineAlert } from '../deadline';
import { getStatus } from '../status';
import { ProgressSteps } from './ProgressSteps';

/** The progress so far, whose turn it is, and anything that needs attention. */
export function StatusCard({ collaboration, role }) {
  const { state, deadline, campaign, acceptRestriction } = collaboration;
  const { title, message, reason } = getStatus(collaboration, role);
  const deadlineAlert = getDeadlineAlert(deadline);
  const isAwaitingClosedCampaign =
    ['applied', 'requested'].includes(state) && campaign.state === 'closed' && !acceptRestriction;

  return (
    <Card>
      <ProgressSteps collaboration={collaboration} />
      <Divider />
      <Column gap="xs">
        <Row>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <CollaborationStateChip state={state} />
        </Row>
        <Text variant="bodySmall" muted>
          {message}
        </Text>
      </Column>
      {reason ? <Notice tone="neutral" icon="comment-quote-outline" message={reason} /> : null}
      {deadlineAlert && (
        <Notice
          tone={deadlineAlert.tone}
          icon="clock-outline"
          message={`${deadlineAlert.label} · post by ${formatDate(deadline)}`}
        />
      )}
      {isAwaitingClosedCampaign && (
        <Notice
          tone="warning"
          icon="lock-outline"
          message="This campaign is closed. Acceptance is possible only while it has a free slot."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });

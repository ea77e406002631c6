import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, SocialStats, Text, useConfirm, useToast } from '../../components';
import { formatDateRange, joinDetails } from '../../lib';
import { CreatorHeader } from '../creators';
import { useDecisionMutation } from './queries';

export function ApplicantCard({ applicant, campaign }) {
  const confirm = useConfirm();
  const toast = useToast();
  const accept = useDecisionMutation('accept');
  const decline = useDecisionMutation('decline');
  const { id, creator, proposedStart, proposedEnd, completedCount, message } = applicant;
  const name = creator.displayName;
  const request = { params: { path: { collaboration_id: id } } };
  // A decided card stays inactive until the refetched list removes it.
  const isAccepting = accept.isPending || accept.isSuccess;
  const isDeclining = decline.isPending || decline.isSuccess;

  async function handleAccept() {
    const isLastSlot = campaign.slots - campaign.slotsUsed === 1;
    if (isLastSlot && campaign.state === 'open') {
      const isConfirmed = await confirm({
        title: `Give ${name} the last slot?`,
        message: 'The campaign will close to new applications.',
        confirmLabel: 'Accept and close',
      });
      if (!isConfirmed) return;
    }
    const action = { label: 'Open', onPress: () => router.push(`/collaboration/${id}`) };
    await accept
      .mutateAsync(request)
      .then(() => toast.success(`${name} is in. Send a brief next.`, action), toast.error);
  }

  async function handleDecline() {
    const isConfirmed = await confirm({
      title: `Decline ${name}?`,
      message: 'We’ll let them know. This can’t be undone.',
      confirmLabel: 'Decline application',
      destructive: true,
    });
    if (!isConfirmed) return;
    await decline
      .mutateAsync(request)
      .then(() => toast.success('Application declined'), toast.error);
  }

  return (
    <Card role="group" aria-label={name}>
      <CreatorHeader
        creator={creator}
        collaborationId={id}
        details={joinDetails(
          `Proposes ${formatDateRange(proposedStart, proposedEnd)}`,
          completedCount > 0 ? `${completedCount}\u00A0completed` : 'New',
        )}
      />
      <SocialStats profiles={applicant.socialProfiles} />
      {message ? <Text>{message}</Text> : null}
      <Row align="flex-start">
        <Button
          requiresConnection
          variant="secondary"
          label="Decline"
          loading={isDeclining}
          disabled={isAccepting}
          onPress={handleDecline}
          style={styles.action}
        />
        <Button
          requiresConnection
          label="Accept"
          loading={isAccepting}
          disabled={isDeclining || Boolean(campaign.acceptRestriction)}
          accessibilityHint={campaign.acceptRestriction ?? undefined}
          onPress={handleAccept}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });

import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api';
import { Button, Card, Row, SocialStats, Text, useRunAction } from '../../components';
import { formatDateRange, joinDetails } from '../../lib';
import { useCollaborationAction } from '../collaborations';
import { CreatorHeader } from '../creators';

export function ApplicantCard({ applicant, campaign }) {
  const isOnline = useIsOnline();
  const runAction = useRunAction();
  const { id, creator, proposedStart, proposedEnd, completedCount, message } = applicant;
  const accept = useCollaborationAction(id, 'accept');
  const decline = useCollaborationAction(id, 'decline');
  const name = creator.displayName;
  // A decided card stays inactive until the refetched list removes it.
  const isAccepting = accept.isPending || accept.isSuccess;
  const isDeclining = decline.isPending || decline.isSuccess;

  function handleAccept() {
    const closesCampaign = campaign.state === 'open' && campaign.slots - campaign.slotsUsed === 1;
    runAction(accept.send, {
      confirmation: closesCampaign && {
        title: `Give ${name} the last slot?`,
        message: 'The campaign will close to new applications.',
        confirmLabel: 'Accept and close',
      },
      successMessage: `${name} is in. Send a brief next.`,
      toastAction: { label: 'Open', onPress: () => router.push(`/collaboration/${id}`) },
    });
  }

  function handleDecline() {
    runAction(decline.send, {
      confirmation: {
        title: `Decline ${name}?`,
        message: 'We’ll let them know. This can’t be undone.',
        confirmLabel: 'Decline application',
        destructive: true,
      },
      successMessage: 'Application declined',
    });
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
      <Row wrap align="flex-start">
        <Button
          variant="secondary"
          label="Decline"
          loading={isDeclining}
          disabled={!isOnline || isAccepting}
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

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });

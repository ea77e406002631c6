import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  AccountAvatar,
  CampaignCover,
  Card,
  CollaborationStateChip,
  Column,
  Icon,
  Row,
  Text,
} from '../../../components';
import { formatDate, joinDetails } from '../../../lib';
import { spacing } from '../../../theme';
import { getDeadlineAlert } from '../deadline';
import { getOtherParty } from '../parties';

export const COVER_SIZE = 76;

function TurnLabel({ collaboration: { turn, updatedAt }, role }) {
  if (turn === role) {
    return (
      <Text variant="captionStrong" color="accentText">
        Your turn
      </Text>
    );
  }
  return (
    <Text variant="caption" muted>
      {turn ? `Waiting for ${turn}` : formatDate(updatedAt)}
    </Text>
  );
}

export const CollaborationRow = memo(function CollaborationRow({ collaboration, role }) {
  const { id, campaign, state, deadline } = collaboration;
  const otherParty = getOtherParty(collaboration, role);
  const deadlineAlert = getDeadlineAlert(deadline);
  return (
    <Card style={styles.card} onPress={() => router.push(`/collaboration/${id}`)}>
      <Row gap="md">
        <CampaignCover cover={campaign.cover} services={campaign.services} size={COVER_SIZE}>
          {/* A brand's rows share a few covers, so the creator's picture tells them apart. */}
          {role === 'brand' && (
            <AccountAvatar account={otherParty} size={32} style={styles.avatar} />
          )}
        </CampaignCover>
        <Column flex={1} gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {campaign.title}
          </Text>
          <Text variant="caption" muted numberOfLines={1}>
            {joinDetails(otherParty.name, campaign.destinationCity)}
          </Text>
          <Row wrap style={styles.status}>
            <CollaborationStateChip state={state} />
            <TurnLabel collaboration={collaboration} role={role} />
          </Row>
          {deadlineAlert && (
            <Row gap="xs">
              <Icon name="clock-outline" size={14} color={deadlineAlert.tone} />
              <Text variant="captionStrong" color={deadlineAlert.tone} style={styles.deadline}>
                {deadlineAlert.label}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  avatar: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
  deadline: { flexShrink: 1 },
  status: { marginTop: 2, rowGap: spacing.xs },
});
